import { useAirspaceInspector } from '../../components/airspace/useAirspaceInspector';
import AirspaceLayer from '../../components/map/AirspaceLayer';
import BaseMap from '../../components/map/BaseMap';
import PointMarkerLayer from './PointMarkerLayer';

/** A BaseMap with the start and end of `points`, and airspace that a tap inspects. */
export default function FlightTrackMap({ points, children, ...mapProps }) {
  const { inspectPosition, airspaceSheet } = useAirspaceInspector();

  function handlePress({ geometry }) {
    const [lon, lat] = geometry.coordinates;
    inspectPosition({ lat, lon });
  }

  return (
    <>
      <BaseMap {...mapProps} onPress={handlePress}>
        <AirspaceLayer />
        {children}
        <PointMarkerLayer type="end" position={points.at(-1)} />
        <PointMarkerLayer type="start" position={points[0]} />
      </BaseMap>
      {airspaceSheet}
    </>
  );
}
