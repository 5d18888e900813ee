import { useFlight } from '../../hooks/useFlights';
import FlightDetail from './detail/FlightDetail';
import FlightLoader from './FlightLoader';

export default function FlightDetailScreen({ route }) {
  return (
    <FlightLoader query={useFlight(route.params.flightId)}>
      {(flight) => <FlightDetail key={flight.id} flight={flight} />}
    </FlightLoader>
  );
}
