import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildXctskCode } from '../../formats/xctsk/buildXctsk';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTranslator } from '../../hooks/useSettings';
import AppText from '../AppText';
import Button from '../Button';
import AppDialog from '../overlays/AppDialog';
import OverlayPortal from '../overlays/OverlayPortal';

// The capacity of the largest code at error correction level L, which has the largest modules.
const MAX_CODE_LENGTH = 2953;
const QUIET_ZONE = 16;
const MAX_CODE_SIZE = 600;

/** A route's QR code, black on a white screen and as large as fits, to be scanned in sunlight. */
export default function TaskCodeOverlay({ route, onClose }) {
  const t = useTranslator();
  const text = buildXctskCode(route);
  if (text.length > MAX_CODE_LENGTH) {
    return (
      <AppDialog
        title={t('tasks.code.title')}
        message={t('tasks.code.tooLong')}
        actions={[{ label: t('common.ok'), onPress: onClose }]}
        onClose={onClose}
      />
    );
  }
  return <CodeScreen name={route.name} text={text} onClose={onClose} />;
}

function CodeScreen({ name, text, onClose }) {
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const { width, height } = useWindowDimensions();
  const shortSide = Math.min(width, height - insets.top - insets.bottom);
  useBackButton(onClose);
  return (
    <OverlayPortal onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={t('tasks.code.title')}
        className={`flex-1 items-center justify-center gap-6 bg-white ${isLandscape ? 'flex-row' : 'flex-col'}`}
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <QRCode value={text} ecl="L" size={Math.min(shortSide - 2 * QUIET_ZONE, MAX_CODE_SIZE)} />
        <View className="w-[240px] gap-2">
          <AppText variant="headline" tone="onAccent" numberOfLines={2} className="text-center">
            {name}
          </AppText>
          <AppText tone="onAccent" className="pb-2 text-center">
            {t('tasks.code.hint')}
          </AppText>
          <Button label={t('common.close')} variant="dark" onPress={onClose} />
        </View>
      </View>
    </OverlayPortal>
  );
}
