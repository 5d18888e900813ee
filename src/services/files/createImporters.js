import { createGeoImporter } from './createGeoImporter';

/**
 * Returns the importer for each `type` of part that a format can yield.
 *
 * - `chooseItems(part, context)`, which is optional, resolves with a selection and stores nothing.
 *   Its context also has `kind` and `askQuestion`. Without it the part is the selection.
 * - `storeItems(selection, { fileName, filePath, reportProgress, runSteps })` stores all of it or
 *   nothing, and resolves with one `{ summary, details, destination }` report per item. A report can
 *   have its own titleKey.
 *
 * `askQuestion`, `reportProgress` and `runSteps` reject when the import is interrupted.
 */
export function createImporters({
  routeImport,
  flightImport,
  bookmarkImport,
  airspaceImport,
  regionPackages,
  restore,
}) {
  return {
    geo: createGeoImporter({ routeImport, flightImport, bookmarkImport }),
    tasks: { storeItems: ({ routes }) => routeImport.importRoutes(routes) },
    airspace: airspaceImport,
    backup: restore,
    region: {
      storeItems: async ({ fileUri }, { fileName, reportProgress }) => [
        await regionPackages.importPackage({ fileName, fileUri, reportProgress }),
      ],
    },
  };
}
