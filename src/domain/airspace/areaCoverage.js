import { min } from 'd3-array';
import { createAirspaceIndex } from './airspaceIndex';

function listCoveringFiles({ files, index }, coveredPositions) {
  const coveringFiles = files.filter((file) => {
    const airspaces = index.airspaces.filter(({ fileId }) => fileId === file.id);
    return coveredPositions.some(createAirspaceIndex(airspaces).isCovered);
  });
  // A position between two countries can be covered only by their files together.
  return coveringFiles.length === 0 && coveredPositions.length > 0 ? files : coveringFiles;
}

/**
 * Describes the airspace data of a preflight area: coveredFraction and isNearBorder for its
 * `positions`, and isPathCovered. Of the files that cover any of it, it gives the oldest importedAt or
 * null, the `categories` and isDamaged.
 */
export function measureAreaCoverage(library, { positions, pathPositions }) {
  const { index } = library;
  const coveredPositions = positions.filter((position) => index.isCovered(position));
  const files = listCoveringFiles(library, coveredPositions);
  return {
    coveredFraction: coveredPositions.length / positions.length,
    isPathCovered: pathPositions.every((position) => index.isCovered(position)),
    isNearBorder: positions.some((position) => index.getCoverage(position) === 'border'),
    importedAt: min(files, (file) => file.importedAt) ?? null,
    categories: [...new Set(files.flatMap((file) => Object.keys(file.categoryCounts)))],
    isDamaged: files.some((file) => file.isDamaged),
  };
}
