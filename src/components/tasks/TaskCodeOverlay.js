import { useQuery } from '@tanstack/react-query';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../../context/ServicesContext';
import { buildQrPathInSteps, buildQrText } from '../../formats/xctsk/qrCode';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTranslator } from '../../hooks/useSettings';
import { runStepsInSlices } from '../../utils/runSteps';
import AppText from '../AppText';
import Button from '../Button';
import AppDialog from '../overlays/AppDialog';
import OverlayPortal from '../overlays/OverlayPortal';

const QUIET_ZONE = 16;
const MAX_CODE_SIZE = 600;

/** A route's QR code, black on a white screen and as large as fits, to be scanned in sunlight. */
export default function TaskCodeOverlay({ route, onClose }) {
  const t = useTranslator();
  const text = buildQrText(route);
  if (text === null) {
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

function QrCode({ text, size }) {
  const { clock } = useServices().platform;
  const { data } = useQuery({
    queryKey: ['qrCode', text],
    queryFn: () => runStepsInSlices(buildQrPathInSteps(text), clock),
    gcTime: 0,
  });
  return (
    <View style={{ width: size, height: size }}>
      {data && (
        <Svg
          width={size}
          height={size}
          viewBox={`0 0 ${data.moduleCount} ${data.moduleCount}`}
          testID="qr-code"
        >
          <Path d={data.path} fill="black" />
        </Svg>
      )}
    </View>
  );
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
        <QrCode text={text} size={Math.min(shortSide - 2 * QUIET_ZONE, MAX_CODE_SIZE)} />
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
