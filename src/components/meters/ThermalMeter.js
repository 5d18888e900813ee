import { View } from 'react-native';
import MeterFrame from './MeterFrame';
import MeterLabel, { LABEL_HEIGHT } from './MeterLabel';
import ThermalPlot from './ThermalPlot';

const PLOT_MARGIN = 2;
const MIN_FULL_CAPTION_WIDTH = 180;

export default function ThermalMeter({
  label,
  caption,
  shortCaption = caption,
  description,
  width,
  height,
  ...plotProps
}) {
  return (
    <MeterFrame description={`${label}: ${description}`} width={width} height={height}>
      {(content) => (
        <>
          <MeterLabel
            label={label}
            caption={caption && width < MIN_FULL_CAPTION_WIDTH ? shortCaption : caption}
            width={content.width}
          />
          <View className="flex-1 items-center justify-center">
            <ThermalPlot
              size={Math.min(content.width, content.height - LABEL_HEIGHT - 2 * PLOT_MARGIN)}
              {...plotProps}
            />
          </View>
        </>
      )}
    </MeterFrame>
  );
}
