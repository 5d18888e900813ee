import { View } from 'react-native';
import Card from '../../../components/Card';
import ElevationGraph from '../../../components/graph/ElevationGraph';
import GraphSlider from '../../../components/graph/GraphSlider';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

const PORTRAIT_HEIGHT = 150;

// Leaves room for the time below it.
const LANDSCAPE_HEIGHT = 84;

function TrimmedArea({ scales: { timeScale, altitudeScale }, fromTime, toTime }) {
  const left = timeScale(fromTime);
  const style = { left, width: timeScale(toTime) - left, height: altitudeScale.range()[0] };
  return <View pointerEvents="none" className="absolute bg-scrim" style={style} />;
}

/** The whole track, darkened outside `range`. sliderProps are the label, time and onChange of its cursor. */
export default function TrimGraph({ points, range, ...sliderProps }) {
  const [size, handleLayout] = useLayoutSize();
  const height = useIsLandscape() ? LANDSCAPE_HEIGHT : PORTRAIT_HEIGHT;
  const renderOverlay = (scales) => (
    <>
      <TrimmedArea scales={scales} fromTime={points[0].t} toTime={range.startTime} />
      <TrimmedArea scales={scales} fromTime={range.endTime} toTime={points.at(-1).t} />
      <GraphSlider scales={scales} points={points} {...sliderProps} />
    </>
  );
  return (
    <Card>
      <View className="m-1.5" style={{ height }} onLayout={handleLayout}>
        {size && (
          <ElevationGraph
            hasAxes
            points={points}
            width={size.width}
            height={height}
            renderOverlay={renderOverlay}
          />
        )}
      </View>
    </Card>
  );
}
