import { useCallback, useState } from 'react';

/** Returns a view's `{ width, height }`, null until it is measured, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback((event) => {
    const { width, height } = event.nativeEvent.layout;
    // A view on a hidden screen can report an empty size.
    if (width > 0) {
      setSize((previous) =>
        previous?.width === width && previous.height === height ? previous : { width, height },
      );
    }
  }, []);
  return [size, handleLayout];
}
