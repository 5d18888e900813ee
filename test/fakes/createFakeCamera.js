import { useEffect, useRef } from 'react';

/** The permission is the one that photos use: see `photos.setCameraAccess`. */
export function createFakeCamera({ photos }) {
  const mountedScanners = new Set();

  function QrScanner({ onScan, onError }) {
    const previousTextRef = useRef(null);
    useEffect(() => {
      const scanner = { onScan, onError, previousTextRef };
      mountedScanners.add(scanner);
      return () => mountedScanners.delete(scanner);
    }, [onScan, onError]);
    return null;
  }

  return {
    requestAccess: () => photos.requestCameraAccess(),
    QrScanner,

    isScanning: () => mountedScanners.size > 0,
    /** Holds a code in front of the camera. A scanner ignores a repeat of its previous code. */
    emitCode(text) {
      for (const { onScan, previousTextRef } of [...mountedScanners]) {
        if (text !== previousTextRef.current) {
          previousTextRef.current = text;
          onScan(text);
        }
      }
    },
    emitStartFailure() {
      [...mountedScanners].forEach(({ onError }) => onError(new Error('Camera is in use')));
    },
  };
}
