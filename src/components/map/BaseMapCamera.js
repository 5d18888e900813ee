import { useEffect, useImperativeHandle, useRef } from 'react';
import { useMapComponents } from '../../hooks/useMapComponents';

const INSTANT_MOVE = { animationMode: 'none', animationDuration: 0 };

/** Starts at the constant firstCamera, and moves to fittingCamera whenever that changes. */
export default function BaseMapCamera({ cameraRef, firstCamera, fittingCamera }) {
  const { Camera } = useMapComponents();
  const nativeCameraRef = useRef(null);
  useImperativeHandle(
    cameraRef,
    () => ({
      setCamera: (settings) => nativeCameraRef.current?.setCamera(settings),
    }),
    [],
  );

  // Android applies defaultSettings at zoom 0, where the latitude is clamped to the equator.
  useEffect(() => {
    nativeCameraRef.current?.setCamera({ ...firstCamera, ...INSTANT_MOVE });
  }, [firstCamera]);

  const [lon, lat] = fittingCamera?.centerCoordinate ?? [];
  const zoomLevel = fittingCamera?.zoomLevel;
  useEffect(() => {
    if (zoomLevel !== undefined) {
      nativeCameraRef.current?.setCamera({
        centerCoordinate: [lon, lat],
        zoomLevel,
        ...INSTANT_MOVE,
      });
    }
  }, [lon, lat, zoomLevel]);

  return <Camera ref={nativeCameraRef} defaultSettings={firstCamera} />;
}
