import createFlights from './001-createFlights';
import createRoutes from './002-createRoutes';
import createImportedFiles from './003-createImportedFiles';
import createOfflineRegions from './004-createOfflineRegions';
import createAirspaces from './005-createAirspaces';
import createBookmarks from './006-createBookmarks';
import createFlightAnalyses from './007-createFlightAnalyses';
import createThermals from './008-createThermals';
import addAirspaceBboxes from './009-addAirspaceBboxes';
import addBookmarkKinds from './010-addBookmarkKinds';
import addTasks from './011-addTasks';
import addAirspaceActivation from './012-addAirspaceActivation';
import addRecordingState from './013-addRecordingState';
import extendFlightsForLogbook from './014-extendFlightsForLogbook';
import addRegionPriorState from './015-addRegionPriorState';
import addRecoveryTables from './016-addRecoveryTables';
import addFlightSearchText from './017-addFlightSearchText';
import addPartialAirspaceFiles from './018-addPartialAirspaceFiles';
import addRouteApproach from './019-addRouteApproach';

/** Migration N takes the schema to `user_version` N. A released migration is never edited. */
export const MIGRATIONS = [
  createFlights,
  createRoutes,
  createImportedFiles,
  createOfflineRegions,
  createAirspaces,
  createBookmarks,
  createFlightAnalyses,
  createThermals,
  addAirspaceBboxes,
  addBookmarkKinds,
  addTasks,
  addAirspaceActivation,
  addRecordingState,
  extendFlightsForLogbook,
  addRegionPriorState,
  addRecoveryTables,
  addFlightSearchText,
  addPartialAirspaceFiles,
  addRouteApproach,
];
