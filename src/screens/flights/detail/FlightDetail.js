import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand';
import FlightAirspaceCheck from '../../../components/airspace/FlightAirspaceCheck';
import AppText from '../../../components/AppText';
import MapBackButton from '../../../components/map/MapBackButton';
import MapPanelLayout from '../../../components/map/MapPanelLayout';
import ThermalListRow from '../../../components/soaring/ThermalListRow';
import { selectFlownSpan } from '../../../domain/legs/legList';
import { useFlightAnalysis } from '../../../hooks/useFlightAnalysis';
import { useFlightStatus, useTrackPoints } from '../../../hooks/useFlights';
import { useTranslator } from '../../../hooks/useSettings';
import FinishedActions from './FinishedActions';
import FlightFieldRows from './FlightFieldRows';
import FlightGraph from './FlightGraph';
import { FlightSubtitle, FlightTitle } from './FlightHeader';
import FlightMap from './FlightMap';
import FlightOverlay from './FlightOverlay';
import FlightStats from './FlightStats';
import LegRows from './LegRows';
import { InterruptedActions, RecordingActions } from './OpenFlightActions';
import TaskResultRow from './TaskResultRow';
import { useTrackActions } from './useTrackActions';

const FOOTERS = {
  finished: FinishedActions,
  interrupted: InterruptedActions,
  recording: RecordingActions,
};

/** A retrieve neither violates a control zone nor reaches a goal, so only the time in the air is checked. */
function FlownSpanRows({ flight, points, legs, onOpenPlayer }) {
  const checkedPoints = useMemo(() => {
    const flownPoints = selectFlownSpan(points, legs ?? []);
    return flownPoints.length > 0 ? flownPoints : points;
  }, [points, legs]);
  return (
    <>
      <TaskResultRow flight={flight} fixes={checkedPoints} />
      <FlightAirspaceCheck flight={flight} points={checkedPoints} onOpenPlayer={onOpenPlayer} />
    </>
  );
}

export default function FlightDetail({ flight }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const status = useFlightStatus(flight);
  const pointsQuery = useTrackPoints(flight);
  const analysis = useFlightAnalysis(flight.id).data;
  const [overlay, setOverlay] = useState(null);
  // A store, so that scrubbing renders only the graph's cursor and the map's marker.
  const [cursorStore] = useState(() => createStore(() => ({ time: null })));

  const openOverlay = (name, props) => setOverlay({ name, ...props });
  const openPlayer = (startTime) =>
    navigation.navigate('Player', { flightId: flight.id, startTime });
  const trackActions = useTrackActions({
    flight,
    onOpenPlayer: openPlayer,
    onExport: () => openOverlay('export'),
  });
  const Footer = FOOTERS[status];
  const legs = analysis?.legs ?? [];
  const legRows = <LegRows flight={flight} legs={legs} onOpen={openOverlay} />;
  // A day of several legs shows its legs first, and a single flight its graph.
  const hasSeveralLegs = legs.filter((leg) => leg.kind !== 'rest').length > 1;

  return (
    <>
      <MapPanelLayout
        maxHeight="68%"
        renderMap={(insets) => (
          <FlightMap
            flightId={flight.id}
            pointsQuery={pointsQuery}
            analysis={analysis}
            cursorStore={cursorStore}
            insets={insets}
          />
        )}
        toolbar={<MapBackButton />}
        header={<FlightTitle flight={flight} onOpenMenu={() => openOverlay('menu')} />}
        footer={<Footer flight={flight} trackActions={trackActions} />}
      >
        <FlightSubtitle flight={flight} status={status} analysis={analysis} />
        {status !== 'finished' && (
          <AppText variant="secondary" tone="foreground">
            {t(`flights.detail.${status}`)}
          </AppText>
        )}
        <FlightStats flight={flight} analysis={analysis}>
          {hasSeveralLegs && <View className="-mx-3.5 -my-1">{legRows}</View>}
        </FlightStats>
        {!pointsQuery.isError && (
          <FlightGraph flight={flight} pointsQuery={pointsQuery} cursorStore={cursorStore} />
        )}
        <View className="-mx-3.5 -my-2">
          {!hasSeveralLegs && legRows}
          <ThermalListRow analysis={analysis} onOpenPlayer={openPlayer} />
          {pointsQuery.data?.length > 0 && (
            <FlownSpanRows
              flight={flight}
              points={pointsQuery.data}
              legs={analysis?.legs}
              onOpenPlayer={openPlayer}
            />
          )}
          <FlightFieldRows flight={flight} onOpen={openOverlay} />
        </View>
      </MapPanelLayout>
      {overlay !== null && (
        <FlightOverlay
          {...overlay}
          flight={flight}
          status={status}
          trackActions={trackActions}
          onOpen={openOverlay}
          onOpenPlayer={openPlayer}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
