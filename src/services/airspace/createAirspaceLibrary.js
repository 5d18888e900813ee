import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import {
  convertFromRow,
  convertToRow,
  createAirspaceRepository,
} from '../../database/airspaceRepository';
import { createAirspaceIndex } from '../../domain/airspace/airspaceIndex';
import { prepareAirspace } from '../../domain/airspace/prepareAirspace';
import { assertVertexCount } from '../../formats/openair/assertVertexCount';
import { mapInSlices } from './mapInSlices';

/**
 * The imported airspace, in memory. Its store has `status` ('loading', 'ready' or 'failed', with
 * `error`), `files`, each `{ id, fileName, importedAt, airspaces }`, and the `index` of them all.
 */
export function createAirspaceLibrary({ platform, database, dataChanges, messages }) {
  const { clock } = platform;
  const repository = createAirspaceRepository({ database });
  const enqueueTask = pLimit(1);
  const store = createStore(() => ({
    status: 'loading',
    error: null,
    files: [],
    index: createAirspaceIndex([]),
  }));

  async function loadFile(file) {
    const rows = await repository.listRows(file.id);
    const airspaces = await mapInSlices(clock, rows, (row) => prepareAirspace(convertFromRow(row)));
    return { ...file, airspaces };
  }

  /** Prepares before anything is stored, so that a stored file can always be loaded. */
  async function prepareFile(fileName, parsedAirspaces) {
    const id = platform.createUuid();
    const rows = [];
    let vertexCount = 0;
    const airspaces = await mapInSlices(clock, parsedAirspaces, (parsedAirspace) => {
      const record = { ...parsedAirspace, id: platform.createUuid(), fileId: id };
      const airspace = prepareAirspace(record);
      vertexCount += airspace.outline.ring.length;
      assertVertexCount(vertexCount);
      rows.push(convertToRow(record));
      return airspace;
    });
    return { file: { id, fileName, importedAt: clock.getTime(), airspaces }, rows };
  }

  /** Makes the store match the database. The previous airspace keeps warning until the new one is ready. */
  async function synchronizeStore(newFiles = []) {
    const loadedFiles = [...store.getState().files, ...newFiles];
    try {
      const files = [];
      for (const file of await repository.listFiles()) {
        const loadedFile = loadedFiles.find(({ id }) => id === file.id);
        files.push(loadedFile ?? (await loadFile(file)));
      }
      const index = createAirspaceIndex(files.flatMap((file) => file.airspaces));
      store.setState({ status: 'ready', error: null, files, index });
    } catch (error) {
      store.setState({ status: 'failed', error });
      messages.showMessage('airspace.loadFailed');
    }
    dataChanges.emitEvent('airspaces');
  }

  const loadFiles = () => enqueueTask(synchronizeStore);

  /** Resolves with the state once pending loads and imports have finished. */
  const getLoadedState = () => enqueueTask(store.getState);

  return {
    store,
    loadFiles,
    getLoadedState,

    // Not awaited: the instruments must not wait for a country to load.
    startService() {
      loadFiles();
    },

    /** Stores parsed airspaces atomically; resolves with whether they replaced a file of that name. */
    async saveFile(fileName, parsedAirspaces) {
      const { file, rows } = await prepareFile(fileName, parsedAirspaces);
      return enqueueTask(async () => {
        const isReplacement = await repository.replaceFile(file, rows);
        await synchronizeStore([file]);
        return isReplacement;
      });
    },

    deleteFile: (fileId) =>
      enqueueTask(async () => {
        await repository.deleteFile(fileId);
        await synchronizeStore();
      }),

    /**
     * Resolves with `{ coveredFraction, importedAt }`: the share of `positions` that has airspace
     * data, and the import time of the oldest file that covers any of them, or null.
     */
    async measureCoverage(positions) {
      const { files, index } = await getLoadedState();
      const coveredPositions = positions.filter(index.isCovered);
      if (coveredPositions.length === 0) {
        return { coveredFraction: 0, importedAt: null };
      }
      const coveringFiles = files.filter((file) =>
        coveredPositions.some(createAirspaceIndex(file.airspaces).isCovered),
      );
      // A position between two countries can be covered only by their files together.
      const importTimes = (coveringFiles.length > 0 ? coveringFiles : files).map(
        (file) => file.importedAt,
      );
      return {
        coveredFraction: coveredPositions.length / positions.length,
        importedAt: Math.min(...importTimes),
      };
    },
  };
}
