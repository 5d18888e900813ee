import { sort } from 'd3-array';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { LOGBOOK_SET } from '../../config/appBookmarkSets';
import { clusterLandings } from '../../domain/bookmarks/landingClusters';
import { calculateDistance } from '../../domain/geo/sphere';

const MAX_NEARBY_FIELD_COUNT = 100;
const RELOAD_DISTANCE_M = 2000;

/** Its store's nearbyFields are the landing fields around the last position of `followPosition`. */
export function createLandingFields({
  backgroundTasks,
  settings,
  dataChanges,
  bookmarkRepository,
  flightAnalysisRepository,
}) {
  const store = createStore(() => ({ nearbyFields: [] }));
  const enqueueTask = pLimit(1);
  let center = null;

  async function loadNearbyFields() {
    const rows = await bookmarkRepository.listNearestFields(center, MAX_NEARBY_FIELD_COUNT);
    if (rows.length > 0 || store.getState().nearbyFields.length > 0) {
      const nearbyFields = rows.map(({ id, name, lat, lon, altM }) => ({
        id,
        name,
        lat,
        lon,
        elevationM: altM,
      }));
      store.setState({ nearbyFields });
    }
  }

  async function addLogbookLandings() {
    const t = settings.getTranslator();
    const { formatDate } = settings.getFormatter();
    const landings = sort(await flightAnalysisRepository.listLandings(), (landing) => -landing.t);
    const knownFields = [];
    for (const landing of clusterLandings(landings, [])) {
      knownFields.push(
        ...(await bookmarkRepository.listNearestFields(landing, 1, { includesHidden: true })),
      );
    }
    const bookmarks = clusterLandings(landings, knownFields).map((landing) => ({
      name: t('landingFields.logbook.fieldName', { date: formatDate(landing.t) }),
      description: t('landingFields.logbook.description', { count: landing.count }),
      kind: 'landing',
      lat: landing.lat,
      lon: landing.lon,
      altM: landing.altM,
      photoNames: [],
    }));
    if (bookmarks.length > 0) {
      const name = t(LOGBOOK_SET.nameKey);
      await bookmarkRepository.addToSet({ setId: LOGBOOK_SET.id, name, bookmarks });
    }
    return bookmarks.length;
  }

  dataChanges.addListener((entity) => {
    if (entity === 'bookmarks' && center !== null) {
      backgroundTasks.addTask(loadNearbyFields());
    }
  });

  return {
    store,

    followPosition(position) {
      if (center === null || calculateDistance(center, position) > RELOAD_DISTANCE_M) {
        center = position;
        backgroundTasks.addTask(loadNearbyFields());
      }
    },

    /** Adds each landing place of the logbook that is not a field yet. Resolves with their number. */
    addLogbookLandings: () => enqueueTask(addLogbookLandings),
  };
}
