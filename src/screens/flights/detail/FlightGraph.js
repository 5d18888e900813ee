import { useCallback } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ElevationGraph from '../../../components/graph/ElevationGraph';
import GraphSlider from '../../../components/graph/GraphSlider';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTranslator } from '../../../hooks/useSettings';

const GRAPH_HEIGHT = 132;

function CursorSlider({ cursorStore, ...sliderProps }) {
  const t = useTranslator();
  const time = useStore(cursorStore, (cursor) => cursor.time);
  const moveCursor = useCallback(
    (newTime) => cursorStore.setState({ time: newTime }),
    [cursorStore],
  );
  return (
    <GraphSlider
      {...sliderProps}
      hasReadout
      label={t('flights.detail.graph')}
      time={time}
      onChange={moveCursor}
    />
  );
}

/** Returns the key of the text that replaces the graph, or null if there is a graph. */
function getNoticeKey(flight, { isPending, data: points }) {
  if (isPending) {
    return 'common.loading';
  }
  if (points.length === 0) {
    return 'flights.detail.noPoints';
  }
  return flight.maxAltM === null ? 'flights.detail.noAltitude' : null;
}

export default function FlightGraph({ flight, pointsQuery, cursorStore }) {
  const t = useTranslator();
  const [size, handleLayout] = useLayoutSize();
  const noticeKey = getNoticeKey(flight, pointsQuery);
  const points = pointsQuery.data;
  return (
    <Card>
      <View
        className="m-1.5 items-center justify-center"
        style={{ height: GRAPH_HEIGHT }}
        onLayout={handleLayout}
      >
        {noticeKey !== null && <AppText variant="secondary">{t(noticeKey)}</AppText>}
        {noticeKey === null && size && (
          <ElevationGraph
            hasAxes
            points={points}
            width={size.width}
            height={GRAPH_HEIGHT}
            renderOverlay={(scales) => (
              <CursorSlider scales={scales} points={points} cursorStore={cursorStore} />
            )}
          />
        )}
      </View>
      {flight.altitudeSource === 'pressure' && (
        <AppText variant="secondary" className="px-3.5 py-2">
          {t('flights.detail.pressureAltitude')}
        </AppText>
      )}
    </Card>
  );
}
