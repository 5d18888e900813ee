import { STANDARD_PAGE_KINDS } from '../../config/standardPages';
import { isAirTransport } from '../../config/transportTypes';

// A page is `{ id, kind, name }`. Its kind selects the standard layout and the map layers. A standard
// page has its kind as id, and a null name until the pilot renames it.

export const CRUISE_ZOOM = 12;

// The Glide page is 13 km wide in the Alps, so that the edge of the reach and a field are in view.
// One level more than the thermal's would enlarge the default map's finest tiles eightfold.
const DEFAULT_ZOOMS = { glide: 10.5, thermal: 14, xc: 10, race: 11, hike: 14 };

// These pages are offered only while a task is active, or while the recording is on foot.
const CONDITIONAL_KINDS = ['race', 'hike'];
const ALTERNATE_KINDS = { xc: 'race', race: 'xc' };

export function getPageCategory(transport) {
  return isAirTransport(transport) ? 'air' : 'surface';
}

export function listStandardPages(category) {
  return STANDARD_PAGE_KINDS[category].map((kind) => ({ id: kind, kind, name: null }));
}

export function getDefaultZoom(pageKind) {
  return DEFAULT_ZOOMS[pageKind] ?? CRUISE_ZOOM;
}

function isConditionalPage({ kind }) {
  return CONDITIONAL_KINDS.includes(kind);
}

/** A list needs one page that is always offered. */
export function isValidPageList(pages) {
  return !pages.every(isConditionalPage);
}

/** Returns the pages that the pilot can choose now. While a task is active, Race replaces XC. */
export function listOfferedPages(pages, { hasTask, isOnFoot }) {
  const showsRace = hasTask && pages.some(({ kind }) => kind === 'race');
  const isOfferedByKind = { xc: !showsRace, race: showsRace, hike: isOnFoot };
  return pages.filter(({ kind }) => isOfferedByKind[kind] ?? true);
}

/**
 * Returns the page to show. `activity` is null or `{ kind, startTime }`, a climb or a hike whose page
 * opens by itself. `choice` is the pilot's last `{ pageId, activityStartTime }`: a page that was
 * chosen during an activity stays.
 */
export function selectShownPage(offeredPages, choice, activity) {
  const findPage = (id) => offeredPages.find((page) => page.id === id);
  const isAutomatic = activity !== null && activity.startTime !== choice.activityStartTime;
  return (
    (isAutomatic ? findPage(activity.kind) : undefined) ??
    findPage(choice.pageId) ??
    findPage(ALTERNATE_KINDS[choice.pageId]) ??
    // Until the pilot chooses a page, an active task shows its own.
    (choice.pageId === null ? findPage('race') : undefined) ??
    offeredPages.find((page) => !isConditionalPage(page)) ??
    offeredPages[0]
  );
}

/** Exchanges the page at `index` with the one before it. */
export function movePageUp(pages, index) {
  return [...pages.slice(0, index - 1), pages[index], pages[index - 1], ...pages.slice(index + 1)];
}
