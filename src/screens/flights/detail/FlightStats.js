import StatGrid from '../../../components/StatGrid';
import { MILLIS_PER_SECOND } from '../../../config/units';
import { getDurationMillis } from '../../../domain/logbook/flightTimes';
import { useLiveFlight } from '../../../hooks/useFlights';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { getMaxAltitudeName, hasFlightFigures } from '../flightFigures';

const HEADLINE_STAT_COUNT = 3;

/** Returns the XC distance over the time of the flight leg that scored it, or null. */
function calculateXcSpeed(analysis) {
  const leg = analysis?.legs.find(({ xcScore }) => xcScore === analysis.xcScore);
  return leg ? (leg.xcDistanceM * MILLIS_PER_SECOND) / (leg.endTime - leg.startTime) : null;
}

/** `children` go between the headline figures and the others. */
export default function FlightStats({ flight: storedFlight, analysis, children }) {
  const t = useTranslator();
  const { formatAltitude, formatDistance, formatDuration, formatSpeed, formatVario } =
    useFormatter();
  const flight = useLiveFlight(storedFlight);
  const durationMillis = getDurationMillis(flight);

  const maxAltitude = { [getMaxAltitudeName(flight)]: formatAltitude(flight.maxAltM) };
  const quantities = hasFlightFigures(flight, analysis)
    ? {
        xcDistance: formatDistance(analysis?.xcDistanceM),
        airtime: formatDuration(analysis?.airtimeMillis),
        ...maxAltitude,
        trackLength: formatDistance(flight.distanceM),
        bestClimb: formatVario(analysis?.bestClimbMs),
        maxSpeed: formatSpeed(flight.maxSpeedMs),
        duration: formatDuration(durationMillis),
        xcSpeed: formatSpeed(calculateXcSpeed(analysis)),
        minAltitude: formatAltitude(flight.minAltM),
      }
    : {
        duration: formatDuration(durationMillis),
        distance: formatDistance(flight.distanceM),
        ...maxAltitude,
        averageSpeed: formatSpeed(flight.distanceM / (durationMillis / MILLIS_PER_SECOND)),
        maxSpeed: formatSpeed(flight.maxSpeedMs),
        minAltitude: formatAltitude(flight.minAltM),
      };
  const stats = Object.entries(quantities).map(([name, quantity]) => ({
    label: t(`flights.stats.${name}`),
    ...quantity,
  }));
  return (
    <>
      <StatGrid stats={stats.slice(0, HEADLINE_STAT_COUNT)} />
      {children}
      <StatGrid stats={stats.slice(HEADLINE_STAT_COUNT)} />
    </>
  );
}
