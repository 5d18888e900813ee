import { useFlight, useTrackPoints } from '../../hooks/useFlights';
import FlightLoader from './FlightLoader';
import Player from './player/Player';

function TrackLoader({ flight, startTime }) {
  return (
    <FlightLoader query={useTrackPoints(flight)}>
      {(points) => <Player flight={flight} points={points} startTime={startTime} />}
    </FlightLoader>
  );
}

/** Plays a flight from its beginning, or from the optional `startTime` parameter. */
export default function PlayerScreen({ route }) {
  const { flightId, startTime } = route.params;
  return (
    <FlightLoader query={useFlight(flightId)}>
      {(flight) => <TrackLoader flight={flight} startTime={startTime} />}
    </FlightLoader>
  );
}
