import { useEffect, useRef } from 'react';

/** Throws when one of `props` loses its value, which crashes the native view manager on Android. */
export function useUnsetPropCheck(id, props) {
  const previousPropsRef = useRef(props);
  useEffect(() => {
    for (const [name, value] of Object.entries(props)) {
      if (value === undefined && previousPropsRef.current[name] !== undefined) {
        throw new Error(`${name} of ${id} changed from a value to undefined`);
      }
    }
    previousPropsRef.current = props;
  });
}
