import { memo, useMemo } from 'react';
import { Text, View } from 'react-native';
import { isSamePosition } from '../../domain/geo/isSamePosition';
import { LABEL_PRIORITIES } from '../../domain/map/labelPlacement';
import { useReadings } from '../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import AppText from '../AppText';
import { describeArrival } from '../meters/describeArrival';
import { estimateLabelSize } from './estimateLabelSize';
import MapAnnotation from './MapAnnotation';

const MARKER_SIZE = 22;
const HEIGHT_METRICS = { variant: 'chip', paddingX: 8 };

// The name adds its text and a 4 pt gap to the label.
const NAME_METRICS = { variant: 'chip', paddingX: 2, maxWidth: 114 };

// More names would hide the map. The other fields in reach show only their height.
const MAX_NAMED_FIELD_COUNT = 3;

/** The ids of the fields that the glide computer follows, in an order that does not change. */
export function useLandingFieldIds() {
  return useReadings(({ landingFields }) => landingFields.fields.map(({ id }) => id).sort());
}

/** Marks each field over its bookmark, which takes the taps. Those in reach are green. */
export default function LandingFieldLayer() {
  return useLandingFieldIds().map((fieldId) => <FieldMarker key={fieldId} fieldId={fieldId} />);
}

function selectMarkerValues({ landingFields: { fields }, navigation }, fieldId, { formatter, t }) {
  const index = fields.findIndex(({ id }) => id === fieldId);
  if (index === -1) {
    return null;
  }
  const { name, lat, lon, arrival } = fields[index];
  const { value, tone } = describeArrival(arrival, { formatter, t });
  const isReachable = Boolean(arrival?.isReachable);
  const isTarget = navigation.target !== null && isSamePosition(navigation.target, fields[index]);
  const uncheckedMark = arrival?.isTerrainChecked ? '' : '?';
  return {
    lat,
    lon,
    tone,
    priority: isTarget ? LABEL_PRIORITIES.target : LABEL_PRIORITIES.landingField + index,
    name: isTarget || index < (isReachable ? MAX_NAMED_FIELD_COUNT : 1) ? name : null,
    heightText: isReachable ? value + uncheckedMark : null,
  };
}

const FieldMarker = memo(function FieldMarker({ fieldId }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const values = useReadings((readings) => selectMarkerValues(readings, fieldId, { formatter, t }));
  return values && <FieldAnnotation {...values} />;
});

/** Where the label has no room with the name, it has only the height. */
function FieldAnnotation({ lat, lon, tone, priority, name, heightText }) {
  const isGreen = tone === 'success';
  const marker = useMemo(() => <FieldDisc isGreen={isGreen} />, [isGreen]);
  const nameWidth = useMemo(() => estimateLabelSize(name ?? '', NAME_METRICS).width, [name]);
  const heightSize = estimateLabelSize(heightText ?? '', HEIGHT_METRICS);
  const fullLabel = name !== null && {
    size: { ...heightSize, width: heightSize.width + nameWidth },
    content: <FieldLabel name={name} heightText={heightText} tone={tone} />,
  };
  const heightLabel = heightText !== null && {
    size: heightSize,
    content: <FieldLabel name={null} heightText={heightText} tone={tone} />,
  };
  return (
    <MapAnnotation
      coordinate={[lon, lat]}
      priority={priority}
      marker={marker}
      markerSize={MARKER_SIZE}
      labels={[fullLabel, heightLabel].filter(Boolean)}
    />
  );
}

function FieldDisc({ isGreen }) {
  const t = useTranslator();
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-white ${isGreen ? 'bg-success' : 'bg-outline'}`}
    >
      <Text
        allowFontScaling={false}
        className={`font-bold text-[11px] ${isGreen ? 'text-onAccent' : 'text-white'}`}
      >
        {t('landingFields.letter')}
      </Text>
    </View>
  );
}

function FieldLabel({ name, heightText, tone }) {
  return (
    <View className="flex-row gap-1 rounded-full bg-panel px-2 py-0.5">
      {name !== null && (
        <AppText
          variant="chip"
          numberOfLines={1}
          allowFontScaling={false}
          className="max-w-[110px]"
        >
          {name}
        </AppText>
      )}
      {heightText !== null && (
        <AppText variant="chip" tone={tone} allowFontScaling={false}>
          {heightText}
        </AppText>
      )}
    </View>
  );
}
