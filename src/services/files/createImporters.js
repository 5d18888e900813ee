import { createGeoImporter } from './createGeoImporter';

/**
 * Returns the importer for each `type` of part that a format can yield.
 *
 * - `chooseItems(part, { kind, fileName, filePath, askQuestion, runSteps })`, which is optional, resolves with
 *   a selection and stores nothing. Without it the part is the selection.
 * - `storeItems(selection, { fileName, filePath, reportProgress, runSteps })` stores all of it or
 *   nothing, and resolves with one `{ summary, details, destination }` report per item.
 *
 * `askQuestion`, `reportProgress` and `runSteps` reject when the import is interrupted.
 */
export function createImporters({
  routeImport,
  flightImport,
  bookmarkImport,
  airspaceImport,
  regionPackages,
}) {
  return {
    geo: createGeoImporter({ routeImport, flightImport, bookmarkImport }),
    tasks: { storeItems: ({ routes }) => routeImport.importRoutes(routes) },
    airspace: {
      // Whether there is a question depends on the parsed file and on the files stored before it.
      chooseItems: ({ text }, { askQuestion }) => ({ text, askQuestion }),
      // The path keeps France/airspace.txt from replacing Italy/airspace.txt.
      storeItems: async ({ text, askQuestion }, { filePath }) => [
        await airspaceImport.importOpenAir({ fileName: filePath, text, askQuestion }),
      ],
    },
    region: {
      storeItems: async ({ fileUri }, { fileName, reportProgress }) => [
        await regionPackages.importPackage({ fileName, fileUri, reportProgress }),
      ],
    },
  };
}
