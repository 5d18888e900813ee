import { sum } from 'd3-array';
import { View } from 'react-native';
import Meter from '../../../components/meters/Meter';
import { isAirTransport } from '../../../config/transportTypes';
import { useReadings } from '../../../hooks/useReadings';

export const METER_GAP = 8;

const MAX_WIDTH = 480;
const THERMAL_METER_SIZE = 116;

// On a low map the meters shrink, and then lose their second row, so that the track stays visible.
const MIN_FULL_SIZE_HEIGHT = 380;
const MIN_TWO_ROW_HEIGHT = 290;
const COMPACT_ROW_HEIGHT = 56;

// `widthShares` has the types of a row's meters as keys.
const AIR_ROWS = [
  { height: 76, widthShares: { vario: 0.41, altitude: 0.3, speed: 0.29 } },
  { height: 56, widthShares: { aboveGround: 0.41, wind: 0.3, glide: 0.29 } },
];
const GROUND_ROWS = [{ height: 76, widthShares: { speed: 0.3, altitude: 0.36, distance: 0.34 } }];

/** Returns the `rows` of meters that fit above a map of freeHeight, and the `height` that they cover. */
export function selectMeterLayout(transport, freeHeight) {
  const allRows = isAirTransport(transport) ? AIR_ROWS : GROUND_ROWS;
  const maxRowHeight = freeHeight >= MIN_FULL_SIZE_HEIGHT ? Infinity : COMPACT_ROW_HEIGHT;
  const rows = allRows
    .slice(0, freeHeight >= MIN_TWO_ROW_HEIGHT ? 2 : 1)
    .map((row) => ({ ...row, height: Math.min(row.height, maxRowHeight) }));
  return { rows, height: sum(rows, (row) => row.height + METER_GAP) };
}

function ThermalAssistant() {
  const isVisible = useReadings(
    ({ flightState, soaring }) => flightState.fix !== null && soaring.isCircling,
  );
  return (
    isVisible && <Meter type="thermal" width={THERMAL_METER_SIZE} height={THERMAL_METER_SIZE} />
  );
}

/** The Fly screen's meters, showing the readings of the surrounding ReadingsContext. */
export default function PlayerMeters({ rows, width }) {
  return (
    <View style={{ gap: METER_GAP }}>
      {rows.map(({ height, widthShares }) => {
        const types = Object.keys(widthShares);
        const rowWidth = Math.min(width, MAX_WIDTH) - (types.length - 1) * METER_GAP;
        return (
          <View key={types[0]} className="flex-row" style={{ gap: METER_GAP }}>
            {types.map((type) => (
              <Meter key={type} type={type} width={rowWidth * widthShares[type]} height={height} />
            ))}
          </View>
        );
      })}
      {rows.length > 1 && <ThermalAssistant />}
    </View>
  );
}
