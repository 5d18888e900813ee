import { View } from 'react-native';

const VIEWFINDER_STYLE = { backgroundColor: '#3A4048' };

export default {
  /** A gray view stands in for the camera's picture. */
  extendPlatform({ camera }) {
    const { QrScanner } = camera;
    camera.QrScanner = function PreviewQrScanner({ style, ...handlers }) {
      return (
        <View testID="qr-scanner" style={[VIEWFINDER_STYLE, style]}>
          <QrScanner {...handlers} />
        </View>
      );
    };
  },

  controls: [
    {
      label: 'Battery percent',
      options: [100, 80, 45, 15, 5],
      getValue: async ({ platform }) => (await platform.battery.getStatus()).levelPercent,
      setValue: ({ platform }, levelPercent) => platform.battery.setStatus({ levelPercent }),
    },
    {
      label: 'Notification permission',
      options: ['undetermined', 'granted', 'denied'],
      getValue: ({ platform }) => platform.notifications.getPermission(),
      setValue: ({ platform }, status) => platform.notifications.setPermission(status),
    },
    {
      label: 'Show the camera a QR code',
      runAction({ platform }) {
        const text = window.prompt('Text of the QR code');
        if (text !== null) {
          platform.camera.emitCode(text);
        }
      },
    },
  ],
};
