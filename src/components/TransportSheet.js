import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import BottomSheet from './overlays/BottomSheet';
import SectionLabel from './SectionLabel';
import SpringPressable from './SpringPressable';
import { AIR_TRANSPORTS, isAirTransport, TRANSPORT_TYPES } from '../config/transportTypes';
import { useTranslator } from '../hooks/useSettings';

const SURFACE_TRANSPORTS = Object.keys(TRANSPORT_TYPES).filter((name) => !isAirTransport(name));

// A name is one word, which larger system text would break in the middle.
const MAX_FONT_SCALE = 1.1;

/** Picks one of the ten transport types. gridProps are `selectedTransport` and `onSelect(transport)`. */
export default function TransportSheet({ hint, onClose, ...gridProps }) {
  const t = useTranslator();
  return (
    <BottomSheet title={t('settings.transport')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('settings.transport')} className="gap-2.5">
        <SectionLabel>{t('settings.transportGroups.air')}</SectionLabel>
        <TransportGrid transports={AIR_TRANSPORTS} flexBasis="30%" {...gridProps} />
        <SectionLabel>{t('settings.transportGroups.surface')}</SectionLabel>
        <TransportGrid transports={SURFACE_TRANSPORTS} flexBasis="45%" {...gridProps} />
      </View>
      {Boolean(hint) && (
        <AppText variant="secondary" className="px-1">
          {hint}
        </AppText>
      )}
    </BottomSheet>
  );
}

function TransportGrid({ transports, flexBasis, selectedTransport, onSelect }) {
  const t = useTranslator();
  return (
    <View className="flex-row flex-wrap gap-2">
      {transports.map((transport) => {
        const isSelected = transport === selectedTransport;
        return (
          <SpringPressable
            key={transport}
            role="radio"
            aria-checked={isSelected}
            style={{ flexBasis, flexGrow: 1 }}
            className={`items-center gap-1.5 rounded-card border border-divider py-3.5 ${isSelected ? 'bg-accent' : 'bg-card'}`}
            onPress={() => onSelect(transport)}
          >
            <Icon
              name={transport}
              iconSet="transport"
              size={30}
              tone={isSelected ? 'onAccent' : 'accent'}
            />
            <AppText
              variant="tag"
              tone={isSelected ? 'onAccent' : 'foreground'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t(`settings.transports.${transport}`)}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}
