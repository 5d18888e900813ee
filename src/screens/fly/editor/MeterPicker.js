import { Fragment, useContext } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { METERS } from '../../../components/meters/meterTable';
import { useAvailableMeters } from '../../../components/meters/useAvailableMeters';
import { CARD_COLORS, MeterColorsContext } from '../../../components/meters/useMeterColors';
import BottomSheet from '../../../components/overlays/BottomSheet';
import SectionLabel from '../../../components/SectionLabel';
import SpringPressable from '../../../components/SpringPressable';
import { ReadingsContext } from '../../../context/ReadingsContext';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTranslator } from '../../../hooks/useSettings';
import IsolatedMeter from '../widgets/IsolatedMeter';

const GROUPS = ['speed', 'altitude', 'soaring', 'navigation', 'trip'];
const TILE_GAP = 10;
const MIN_PREVIEW_HEIGHT = 96;

export default function MeterPicker({ onSelect, onClose }) {
  const t = useTranslator();
  // A sheet is rendered in a portal, outside the contexts of its parent.
  const readingsStore = useContext(ReadingsContext);
  return (
    <BottomSheet title={t('widgets.addMeter')} onClose={onClose}>
      <ReadingsContext value={readingsStore}>
        <MeterColorsContext value={CARD_COLORS}>
          {GROUPS.map((group) => (
            <Fragment key={group}>
              <SectionLabel>{t(`widgets.groups.${group}`)}</SectionLabel>
              <MeterGroup group={group} onSelect={onSelect} />
            </Fragment>
          ))}
        </MeterColorsContext>
      </ReadingsContext>
    </BottomSheet>
  );
}

function MeterGroup({ group, onSelect }) {
  const [size, handleLayout] = useLayoutSize();
  const meters = useAvailableMeters();
  const types = Object.keys(meters).filter((type) => meters[type].group === group);
  return (
    <View className="flex-row flex-wrap" style={{ gap: TILE_GAP }} onLayout={handleLayout}>
      {size &&
        types.map((type) => (
          <MeterTile key={type} type={type} rowWidth={size.width} onPress={() => onSelect(type)} />
        ))}
    </View>
  );
}

/** A live meter whose label is replaced by its full name. */
function MeterTile({ type, rowWidth, onPress }) {
  const t = useTranslator();
  const { minSize, labelKey, nameKey = labelKey } = METERS[type];
  const columnWidth = Math.floor((rowWidth - TILE_GAP) / 2);
  const width = minSize.width > columnWidth ? rowWidth : columnWidth;
  return (
    <SpringPressable
      aria-label={t(nameKey)}
      style={{ width }}
      className="grow justify-end overflow-hidden rounded-card bg-card pt-5"
      onPress={onPress}
    >
      <View aria-hidden pointerEvents="none">
        <IsolatedMeter
          type={type}
          width={width}
          height={Math.max(MIN_PREVIEW_HEIGHT, minSize.height)}
          label=""
          caption=""
        />
      </View>
      <View className="absolute left-3 right-2.5 top-2.5 flex-row gap-1">
        <AppText variant="chip" className="flex-1 pt-0.5" allowFontScaling={false}>
          {t(nameKey)}
        </AppText>
        <Icon name="add-circle" size={20} tone="accent" />
      </View>
    </SpringPressable>
  );
}
