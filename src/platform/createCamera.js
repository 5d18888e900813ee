import { CameraView, Camera } from 'expo-camera';
import { useRef } from 'react';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/**
 * The back camera's viewfinder. Mount it only with permission and on a focused screen. It takes no
 * children. Calls `onScan(text)` once per code, and `onError(error)` if the camera cannot start.
 */
function QrScanner({ style, onScan, onError }) {
  const previousTextRef = useRef(null);

  // The library reports a code in every frame. Android's `data` is a display form of `raw`.
  function handleBarcode({ data, raw }) {
    const text = raw ?? data;
    if (text !== previousTextRef.current) {
      previousTextRef.current = text;
      onScan(text);
    }
  }

  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export function createCamera() {
  return {
    /** Prompts if the system still allows it, and resolves with whether access is granted. */
    requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    QrScanner,
  };
}
