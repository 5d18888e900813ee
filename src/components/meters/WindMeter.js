import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import MeterFrame from './MeterFrame';
import MeterLabel, { LABEL_HEIGHT } from './MeterLabel';
import MeterValue from './MeterValue';
import { useMeterColors } from './useMeterColors';

const ARROW_GAP = 3;

/** The arrow points downwind on the map. It is absent while arrowDeg is null. */
export default function WindMeter({ label, caption, description, value, unit, arrowDeg, ...size }) {
  const colors = useMeterColors();
  return (
    <MeterFrame description={`${label}: ${description}`} width={size.width} height={size.height}>
      {({ width, height }) => {
        const valueHeight = height - LABEL_HEIGHT;
        const arrowSize = Math.min(valueHeight * 0.62, width * 0.23);
        return (
          <>
            <MeterLabel label={label} caption={caption} width={width} />
            <View className="flex-row items-center" style={{ gap: ARROW_GAP }}>
              {arrowDeg !== null && (
                <Svg width={arrowSize} height={arrowSize} viewBox="-12 -12 24 24">
                  <Path
                    d="M0 10V-10M-7 -3L0 -10L7 -3"
                    transform={`rotate(${arrowDeg})`}
                    fill="none"
                    stroke={colors.foreground}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                  />
                </Svg>
              )}
              <MeterValue
                value={value}
                unit={unit}
                sizingText="00"
                width={arrowDeg === null ? width : width - arrowSize - ARROW_GAP}
                height={valueHeight}
              />
            </View>
          </>
        );
      }}
    </MeterFrame>
  );
}
