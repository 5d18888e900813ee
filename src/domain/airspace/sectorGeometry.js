import { difference, EndType, FillRule, inflatePaths, intersect, JoinType } from 'clipper2-ts';
import { greatest, least } from 'd3-array';
import { getBboxCenter } from '../geo/bbox';
import { alignLongitude } from '../geo/bboxDistance';
import { calculateLonScale, METERS_PER_DEGREE } from '../geo/sphere';
import { dependsOnTerrain, isGroundLimit } from './altitudeLimits';
import { createOutlineFromRings } from './outline';

// A sector and an airspace that share a border are rounded separately, which leaves slivers between them.
const MAX_SLIVER_WIDTH_M = 40;
const MITER_LIMIT = 10;

// A flight level and a sea-level altitude of the same number are less than this far apart.
const MAX_PRESSURE_ERROR_M = 600;

const getAltitude = (limit) => limit.altitudeM;

/** Converts between outlines near `bbox` and Clipper's paths of whole meters. */
function createProjection(bbox) {
  const xScale = METERS_PER_DEGREE * calculateLonScale(getBboxCenter(bbox).lat);
  const [west, south] = bbox;
  return {
    convertToPaths: ({ rings }) =>
      rings.map((ring) =>
        ring.slice(1).map(([lon, lat]) => ({
          x: Math.round((alignLongitude(bbox, lon) - west) * xScale),
          y: Math.round((lat - south) * METERS_PER_DEGREE),
        })),
      ),
    convertToOutline: (paths) =>
      createOutlineFromRings(
        paths.map((path) =>
          [...path, path[0]].map(({ x, y }) => [west + x / xScale, south + y / METERS_PER_DEGREE]),
        ),
      ),
  };
}

function removeSlivers(paths) {
  const offsetPaths = (source, offsetM) =>
    inflatePaths(source, offsetM, JoinType.Miter, EndType.Polygon, MITER_LIMIT);
  return offsetPaths(offsetPaths(paths, -MAX_SLIVER_WIDTH_M / 2), MAX_SLIVER_WIDTH_M / 2);
}

/** Returns whether the height between two limits is empty at any pressure and over any terrain. */
function isEmptyLayer(floorLimit, ceilingLimit) {
  if (isGroundLimit(ceilingLimit) || floorLimit.altitudeM === Infinity) {
    return true;
  }
  const overlapM = ceilingLimit.altitudeM - floorLimit.altitudeM;
  if (floorLimit.reference === ceilingLimit.reference) {
    return overlapM <= 0;
  }
  return ceilingLimit.reference !== 'AGL' && overlapM <= -MAX_PRESSURE_ERROR_M;
}

function sharesHeight(airspace, sector) {
  return (
    !isEmptyLayer(airspace.floorLimit, sector.ceilingLimit) &&
    !isEmptyLayer(sector.floorLimit, airspace.ceilingLimit)
  );
}

function intersectOutlines(first, second, { convertToPaths }) {
  return intersect(convertToPaths(first), convertToPaths(second), FillRule.NonZero);
}

export function overlapsSector(airspace, sector) {
  const projection = createProjection(sector.outline.bbox);
  return (
    sharesHeight(airspace, sector) &&
    removeSlivers(intersectOutlines(airspace.outline, sector.outline, projection)).length > 0
  );
}

/**
 * Returns the parts of `airspace` beside, above and below `sector`. Of two limits with different
 * references a part can keep only one, so it may be larger than the true remainder, but never smaller.
 */
export function subtractSector(airspace, sector) {
  const projection = createProjection(airspace.outline.bbox);
  const sharedPaths = intersectOutlines(airspace.outline, sector.outline, projection);
  if (sharedPaths.length === 0 || !sharesHeight(airspace, sector)) {
    return [airspace];
  }
  const { convertToPaths, convertToOutline } = projection;
  const { floorLimit, ceilingLimit } = airspace;
  const besidePaths = removeSlivers(
    difference(convertToPaths(airspace.outline), convertToPaths(sector.outline), FillRule.NonZero),
  );
  const sharedOutline = convertToOutline(sharedPaths);
  const parts = [
    {
      outline: sharedOutline,
      floorLimit: greatest([floorLimit, sector.ceilingLimit], getAltitude),
      ceilingLimit,
    },
    {
      outline: sharedOutline,
      floorLimit,
      ceilingLimit: least([ceilingLimit, sector.floorLimit], getAltitude),
    },
  ].filter((part) => !isEmptyLayer(part.floorLimit, part.ceilingLimit));
  if (besidePaths.length > 0) {
    parts.push({ outline: convertToOutline(besidePaths), floorLimit, ceilingLimit });
  }
  return parts.map((part) => ({
    ...airspace,
    ...part,
    needsTerrain: dependsOnTerrain(part),
    openSector: sector,
  }));
}
