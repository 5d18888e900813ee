import { render, screen } from '@testing-library/react-native';
import cameraModule from 'expo-camera/build/ExpoCameraManager';
import { createCamera } from '../../src/platform/createCamera';

const { QrScanner, requestAccess } = createCamera();

function renderScanner() {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<QrScanner {...handlers} />);
  return { ...handlers, nativeProps: screen.toJSON().props };
}

function emitBarcode(nativeProps, barcode) {
  nativeProps.onBarcodeScanned({ nativeEvent: { type: 'qr', ...barcode } });
}

test('enables the native scanner for QR codes only', () => {
  expect(renderScanner().nativeProps).toMatchObject({
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test('reports a code once while it moves through the frames', () => {
  const { onScan, nativeProps } = renderScanner();

  emitBarcode(nativeProps, { data: 'XCTSK:{}', cornerPoints: [{ x: 1, y: 1 }] });
  emitBarcode(nativeProps, { data: 'XCTSK:{}', cornerPoints: [{ x: 2, y: 1 }] });

  expect(onScan.mock.calls).toEqual([['XCTSK:{}']]);
});

test('prefers the raw text to its display form', () => {
  const { onScan, nativeProps } = renderScanner();

  emitBarcode(nativeProps, { data: 'example.org', raw: 'MEBKM:URL:example.org;;' });

  expect(onScan).toHaveBeenCalledWith('MEBKM:URL:example.org;;');
});

test('reports a camera that cannot start', () => {
  const { onError, nativeProps } = renderScanner();

  nativeProps.onMountError({ nativeEvent: { message: 'Camera is in use' } });

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});

test('resolves a refused permission with false', async () => {
  cameraModule.requestCameraPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
  });

  expect(await requestAccess()).toBe(false);
});
