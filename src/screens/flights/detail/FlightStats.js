import StatGrid from '../../../components/StatGrid';
import { isAirTransport } from '../../../config/transportTypes';
import { MILLIS_PER_SECOND } from '../../../config/units';
import { getDurationMillis } from '../../../domain/logbook/flightTimes';
import { useLiveFlight } from '../../../hooks/useFlights';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';

/** The figures of the flight's row and analysis. None of them waits for the track points. */
export default function FlightStats({ flight: storedFlight, analysis }) {
  const t = useTranslator();
  const { formatAltitude, formatDistance, formatDuration, formatSpeed, formatVario } =
    useFormatter();
  const flight = useLiveFlight(storedFlight);
  const durationMillis = getDurationMillis(flight);
  // Only a finished air flight is analyzed.
  const hasSoaringStats = isAirTransport(flight.transport) && flight.state === 'finished';

  const maxSpeed = formatSpeed(flight.maxSpeedMs);
  const quantities = {
    duration: formatDuration(durationMillis),
    distance: formatDistance(flight.distanceM),
    maxAltitude: formatAltitude(flight.maxAltM),
    ...(hasSoaringStats
      ? {
          bestClimb: formatVario(analysis?.bestClimbMs),
          maxSpeed,
          airtime: formatDuration(analysis?.airtimeMillis),
        }
      : {
          averageSpeed: formatSpeed(flight.distanceM / (durationMillis / MILLIS_PER_SECOND)),
          maxSpeed,
          minAltitude: formatAltitude(flight.minAltM),
        }),
  };
  const stats = Object.entries(quantities).map(([name, quantity]) => ({
    label: t(`flights.stats.${name}`),
    ...quantity,
  }));
  return <StatGrid stats={stats} />;
}
