import { View } from 'react-native';
import Svg from 'react-native-svg';
import MeterFrame from './MeterFrame';
import MeterLabel, { LABEL_HEIGHT } from './MeterLabel';
import MeterText from './MeterText';
import { estimateTextWidth } from './textWidth';
import { useMeterColors } from './useMeterColors';

export const DIAL_METER_MIN_SIZE = { width: 96, height: 96 };

const TEXT_WIDTH_FRACTION = 0.6;
const MAX_FONT_SIZE_FRACTION = 0.36;

/** A round meter with its value at the center. `children` are SVG shapes within a radius of 50. */
export default function DialMeter({ label, caption, value, unit = '', width, height, children }) {
  const colors = useMeterColors();
  return (
    <MeterFrame description={`${label}: ${value} ${unit}`.trim()} width={width} height={height}>
      {(content) => {
        const diameter = Math.min(content.width, content.height - LABEL_HEIGHT - 2);
        const fontSize =
          diameter *
          Math.min(MAX_FONT_SIZE_FRACTION, TEXT_WIDTH_FRACTION / estimateTextWidth(value));
        return (
          <>
            <MeterLabel label={label} caption={caption} width={content.width} />
            <View className="flex-1 items-center justify-center">
              <View style={{ width: diameter, height: diameter }}>
                <Svg width={diameter} height={diameter} viewBox="-50 -50 100 100">
                  {children}
                </Svg>
                <View className="absolute inset-0 items-center justify-center">
                  <MeterText fontSize={fontSize} color={colors.foreground}>
                    {value}
                  </MeterText>
                </View>
                <View className="absolute bottom-0 left-0 right-0 items-center">
                  <MeterText fontSize={Math.max(9, diameter * 0.12)} color={colors.muted}>
                    {unit}
                  </MeterText>
                </View>
              </View>
            </View>
          </>
        );
      }}
    </MeterFrame>
  );
}
