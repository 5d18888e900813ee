import { sum } from 'd3-array';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { convertToRow, createAirspaceRepository } from '../../database/airspaceRepository';
import { measureAreaCoverage } from '../../domain/airspace/areaCoverage';
import { prepareAirspace } from '../../domain/airspace/prepareAirspace';
import { summarizeFile } from '../../domain/airspace/summarizeFile';
import { containsBbox, padBbox } from '../../domain/geo/bbox';
import { calculateBoundingBox } from '../../domain/geo/lineCoordinates';
import { assertVertexCount } from '../../formats/openair/assertVertexCount';
import { createAirspaceLoader } from './createAirspaceLoader';
import { createAirspaceViews } from './createAirspaceViews';
import { AREA_MARGIN_M, createOnDemandIndex } from './createOnDemandIndex';
import { mapInSlices } from './mapInSlices';

// About one large country. A larger library is loaded area by area, as its index is queried.
const MAX_PRELOADED_COUNT = 2000;

/**
 * The imported airspace. Its store has `status` ('loading', 'ready' or 'failed', with `error`),
 * `files`, each `{ id, fileName, importedAt, damagedCount, isDamaged }` with the fields of `summarizeFile`, and an `index`.
 * Loading another area replaces the index; its airspace objects keep their identity.
 */
export function createAirspaceLibrary(dependencies) {
  const { platform, database, dataChanges, messages, airspaceSettings } = dependencies;
  const { clock } = platform;
  const repository = createAirspaceRepository({ database });
  const damagedRowFileIds = new Map();
  const loadAirspaces = createAirspaceLoader({ clock, repository, onDamagedRow });
  const enqueueTask = pLimit(1);
  const requestedBboxes = [];
  // Null while the library is not loaded by area.
  let loadedBboxes = null;
  const store = createStore(() => ({
    status: 'loading',
    error: null,
    files: [],
    index: createOnDemandIndex({ airspaces: [], hasData: false, loadedBboxes: [], requestArea }),
  }));

  function onDamagedRow({ id, fileId }) {
    if (!damagedRowFileIds.has(id)) {
      damagedRowFileIds.set(id, fileId);
      messages.showMessage('airspace.damaged');
    }
  }

  function requestArea(bbox) {
    if (requestedBboxes.some((requestedBbox) => containsBbox(requestedBbox, bbox))) {
      return;
    }
    requestedBboxes.push(bbox);
    enqueueTask(async () => {
      if (loadedBboxes !== null && !loadedBboxes.includes(bbox)) {
        await publishFiles(store.getState().files).catch(reportFailure);
      }
    });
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
      rows.push(convertToRow(record, airspace.outline.bbox));
      return airspace;
    });
    return { file: { id, fileName, importedAt: clock.getTime() }, airspaces, rows };
  }

  /** The previous airspace keeps warning until the new one is ready. */
  async function publishFiles(files, newAirspaces = []) {
    const isPreloaded = sum(files, (file) => file.airspaceCount) <= MAX_PRELOADED_COUNT;
    const bboxes = isPreloaded ? null : [...requestedBboxes];
    const idLists = await Promise.all(
      bboxes?.map((bbox) => repository.listIdsInBbox(bbox)) ??
        files.map((file) => repository.listIdsInFile(file.id)),
    );
    const airspaces = await loadAirspaces(
      [...new Set(idLists.flat())],
      store.getState().index.airspaces.concat(newAirspaces),
    );
    const hasData = files.length > 0;
    const index = createOnDemandIndex({ airspaces, hasData, loadedBboxes: bboxes, requestArea });
    await airspaceSettings.clipSectors(index);
    loadedBboxes = bboxes;
    store.setState({ status: 'ready', error: null, files: files.map(addDamagedCount), index });
  }

  function addDamagedCount(file) {
    const damagedCount = sum(damagedRowFileIds.values(), (id) => id === file.id);
    return { ...file, damagedCount, isDamaged: damagedCount > 0 || file.isPartial === 1 };
  }

  function reportFailure(error) {
    store.setState({ status: 'failed', error });
    messages.showMessage('airspace.loadFailed');
  }

  /** Makes the store match the database. */
  async function synchronizeStore(newAirspaces) {
    try {
      const groups = await repository.listGroups();
      const files = (await repository.listFiles()).map((file) => ({
        ...file,
        ...summarizeFile(groups.filter(({ fileId }) => fileId === file.id)),
      }));
      await publishFiles(files, newAirspaces);
    } catch (error) {
      reportFailure(error);
    }
    dataChanges.emitEvent('airspaces');
  }

  const loadFiles = () => enqueueTask(synchronizeStore);

  /** Resolves with the state once pending work has finished and the area of `positions` is loaded. */
  function getLoadedState(positions = []) {
    if (positions.length > 0) {
      requestArea(padBbox(calculateBoundingBox(positions), AREA_MARGIN_M));
    }
    return enqueueTask(store.getState);
  }

  return {
    store,
    loadFiles,
    getLoadedState,
    loadView: createAirspaceViews({ clock, repository, loadAirspaces, store }),

    listFileAirspaces: async (fileId) =>
      loadAirspaces(await repository.listIdsInFile(fileId), store.getState().index.airspaces),

    // Not awaited: the instruments must not wait for a country to load.
    startService() {
      loadFiles();
    },

    /** Stores parsed airspaces atomically; resolves with whether they replaced a file of that name. */
    async saveFile(fileName, parsedAirspaces, olderFileIds = []) {
      const { file, airspaces, rows } = await prepareFile(fileName, parsedAirspaces);
      return enqueueTask(async () => {
        const isReplacement = await repository.replaceFile(file, rows, olderFileIds);
        await synchronizeStore(airspaces);
        return isReplacement;
      });
    },

    deleteFile: (fileId) =>
      enqueueTask(async () => {
        await repository.deleteFile(fileId);
        await synchronizeStore();
      }),

    /** Resolves with the result of `measureAreaCoverage` for a preflight area. */
    measureCoverage: async (area) =>
      measureAreaCoverage(await getLoadedState(area.positions), area),
  };
}
