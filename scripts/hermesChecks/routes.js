import { selectMarkerIndexes } from '../../src/domain/route/markerSelection';
import { advanceTargetIndex } from '../../src/domain/route/pointAdvance';
import { hitTestRoute } from '../../src/domain/route/routeHitTest';
import { simplifyTrack } from '../../src/domain/route/simplifyTrack';
import { measureTarget } from '../../src/domain/route/target';
import { parseLatitude, parseLongitude } from '../../src/formats/coordinates/parseCoordinate';
import { splitCoordinatePair } from '../../src/formats/coordinates/splitCoordinatePair';
import { createLongRoute } from '../../test/support/routes';

export function runCheck(fixtures) {
  const entryText = new TextDecoder().decode(fixtures['coordinate-entry-negative-zero.json']);
  const entries = [
    ...JSON.parse(entryText),
    splitCoordinatePair('47°18′18″ с. ш. 11°22′30″ з. д.'),
    splitCoordinatePair('−47,305\u00A011,375'),
  ];
  const { points } = createLongRoute(2000);
  const previousFix = { ...points[0], t: 0 };
  const fix = { ...points[10], t: 30_000, speedMs: 10 };
  return {
    positions: entries.map(({ lat, lon }) => [parseLatitude(lat), parseLongitude(lon)]),
    simplifiedPoints: simplifyTrack(points),
    targetIndex: advanceTargetIndex(points, 0, previousFix, fix),
    target: measureTarget(fix, points[500]),
    hit: hitTestRoute(points, points[700], 14).pointIndex,
    markerIndexes: selectMarkerIndexes(points, 7, {
      center: fix,
      zoom: 9,
      width: 600,
      height: 600,
    }),
  };
}
