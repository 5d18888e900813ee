import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import ElevationGraph from '../../../components/graph/ElevationGraph';
import GraphSlider from '../../../components/graph/GraphSlider';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTranslator } from '../../../hooks/useSettings';

const GRAPH_HEIGHT_FRACTION = 0.145;

function TimeSlider({ player, ...sliderProps }) {
  const t = useTranslator();
  const time = useStore(player.store, (state) => state.time);
  return (
    <GraphSlider
      {...sliderProps}
      label={t('flights.player.time')}
      time={time}
      onChange={player.seekTo}
      onDragChange={player.setScrubbing}
    />
  );
}

export default function PlayerTimeline({ player, points }) {
  const [size, handleLayout] = useLayoutSize();
  const minHeight = Math.round(useWindowDimensions().height * GRAPH_HEIGHT_FRACTION);
  return (
    <View className="mx-2.5 grow" style={{ minHeight }} onLayout={handleLayout}>
      {size && (
        <View className="absolute">
          <ElevationGraph
            hasAxes
            points={points}
            {...size}
            renderOverlay={(scales) => (
              <TimeSlider scales={scales} points={points} player={player} />
            )}
          />
        </View>
      )}
    </View>
  );
}
