import { memo } from 'react';
import { Text, View } from 'react-native';
import { useReadings } from '../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import AppText from '../AppText';
import { describeArrival } from '../meters/describeArrival';
import MapLabel from './MapLabel';

const LABEL_ANCHOR = { x: 0.5, y: 0 };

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

function selectMarkerValues({ landingFields: { fields } }, fieldId, { formatter, t }) {
  const index = fields.findIndex(({ id }) => id === fieldId);
  if (index === -1) {
    return null;
  }
  const { name, lat, lon, arrival } = fields[index];
  const { value, tone } = describeArrival(arrival, { formatter, t });
  const isReachable = Boolean(arrival?.isReachable);
  const uncheckedMark = arrival?.isTerrainChecked ? '' : '?';
  return {
    lat,
    lon,
    tone,
    name: index < (isReachable ? MAX_NAMED_FIELD_COUNT : 1) ? name : null,
    heightText: isReachable ? value + uncheckedMark : null,
  };
}

const FieldMarker = memo(function FieldMarker({ fieldId }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const values = useReadings((readings) => selectMarkerValues(readings, fieldId, { formatter, t }));
  if (values === null) {
    return null;
  }
  const { lat, lon, tone, name, heightText } = values;
  const isGreen = tone === 'success';
  return (
    <>
      <MapLabel
        coordinate={[lon, lat]}
        allowOverlap
        className={`h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-white ${isGreen ? 'bg-success' : 'bg-outline'}`}
      >
        <Text
          allowFontScaling={false}
          className={`font-bold text-[11px] ${isGreen ? 'text-onAccent' : 'text-white'}`}
        >
          {t('landingFields.letter')}
        </Text>
      </MapLabel>
      {(name ?? heightText) !== null && (
        <MapLabel coordinate={[lon, lat]} anchor={LABEL_ANCHOR} allowOverlap className="pt-3.5">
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
        </MapLabel>
      )}
    </>
  );
});
