import { createBackupRepository } from '../database/backupRepository';
import { createBookmarkRepository } from '../database/bookmarkRepository';
import { createDatabase } from '../database/createDatabase';
import { createFlightAnalysisRepository } from '../database/flightAnalysisRepository';
import { createFlightRepository } from '../database/flightRepository';
import { createFlightTaskRepository } from '../database/flightTaskRepository';
import { createImportedFileRepository } from '../database/importedFileRepository';
import { createLogbookRepository } from '../database/logbookRepository';
import { createRecordingRepository } from '../database/recordingRepository';
import { createRouteRepository } from '../database/routeRepository';
import { createThermalRepository } from '../database/thermalRepository';
import { createEmitter } from '../utils/createEmitter';
import { memoizeSuccess } from '../utils/memoizeSuccess';
import { createAirspaceImport } from './airspace/createAirspaceImport';
import { createAirspaceLibrary } from './airspace/createAirspaceLibrary';
import { createAirspaceMonitor } from './airspace/createAirspaceMonitor';
import { createAirspaceSettings } from './airspace/createAirspaceSettings';
import { createFlightAirspaceCheck } from './airspace/createFlightAirspaceCheck';
import { createWarningPermission } from './airspace/createWarningPermission';
import { createAltimeterScanner } from './altimeter/createAltimeterScanner';
import { createBluetoothAccess } from './altimeter/createBluetoothAccess';
import { createExternalAltimeter } from './altimeter/createExternalAltimeter';
import { createQnhHistory } from './altimeter/createQnhHistory';
import { connectWriteFailover } from './backup/connectWriteFailover';
import { createBackup } from './backup/createBackup';
import { createDamagedFiles } from './backup/createDamagedFiles';
import { createLogbookExport } from './backup/createLogbookExport';
import { createRescue } from './backup/createRescue';
import { createRestore } from './backup/createRestore';
import { createBookmarkExport } from './bookmarks/createBookmarkExport';
import { createBookmarkImport } from './bookmarks/createBookmarkImport';
import { createBookmarks } from './bookmarks/createBookmarks';
import { createLandingFields } from './bookmarks/createLandingFields';
import { createPhotoStore } from './bookmarks/createPhotoStore';
import { createSetNameTranslation } from './bookmarks/createSetNameTranslation';
import { createBackgroundTasks } from './createBackgroundTasks';
import { createMessages } from './createMessages';
import { createCompass } from './display/createCompass';
import { createFlyDisplay } from './display/createFlyDisplay';
import { createFileExport } from './files/createFileExport';
import { createFileImport } from './files/createFileImport';
import { createImportDialogs } from './files/createImportDialogs';
import { createImporters } from './files/createImporters';
import { createSharedDirectory } from './files/createSharedDirectory';
import { connectLastExit } from './glide/connectLastExit';
import { connectReach } from './glide/connectReach';
import { connectStoredWind } from './glide/connectStoredWind';
import { createGliders } from './glide/createGliders';
import { createWidgetLayouts } from './layout/createWidgetLayouts';
import { connectLiveLoaders } from './live/connectLiveLoaders';
import { connectSideView } from './live/connectSideView';
import { createFixProcessor } from './live/createFixProcessor';
import { createFlightPhase } from './live/createFlightPhase';
import { createLivePipeline } from './live/createLivePipeline';
import { createLocationAccess } from './live/createLocationAccess';
import { createPositionSharing } from './live/createPositionSharing';
import { createSensorInput } from './live/createSensorInput';
import { createThermals } from './live/createThermals';
import { createFlightAnalyzer } from './logbook/createFlightAnalyzer';
import { createFlightEditor } from './logbook/createFlightEditor';
import { createFlightExport } from './logbook/createFlightExport';
import { createFlightImport } from './logbook/createFlightImport';
import { createRouteConversion } from './logbook/createRouteConversion';
import { createTrackSealer } from './logbook/createTrackSealer';
import { createConnectivity } from './maps/createConnectivity';
import { createDownloadQueue } from './maps/createDownloadQueue';
import { createMapSources } from './maps/createMapSources';
import { createPackageExport } from './maps/createPackageExport';
import { createPackageImport } from './maps/createPackageImport';
import { createRegionCatalog } from './maps/createRegionCatalog';
import { createTileFiles } from './maps/createTileFiles';
import { createTileStore } from './maps/createTileStore';
import { createRecorder } from './recording/createRecorder';
import { createFlightTasks } from './routes/createFlightTasks';
import { createGoTo } from './routes/createGoTo';
import { createRouteGuidance } from './routes/createRouteGuidance';
import { createRouteImport } from './routes/createRouteImport';
import { createRouteLibrary } from './routes/createRouteLibrary';
import { createSettings } from './settings/createSettings';
import { connectTerrainLoader } from './terrain/connectTerrainLoader';
import { createTerrain } from './terrain/createTerrain';
import { createLiveScore } from './xc/createLiveScore';
import { createMoveTarget } from './xc/createMoveTarget';
import { createRoutePlanner } from './xc/createRoutePlanner';
import { createSavedXc } from './xc/createSavedXc';

/**
 * Builds every service on `platform`, without I/O. The location task starts the headless services;
 * the UI calls `startServices`, which starts those and its own.
 */
export function createServices(platform) {
  const messages = createMessages(platform);
  const backgroundTasks = createBackgroundTasks({ messages });
  const settings = createSettings({ platform, messages });
  const gliders = createGliders({ platform, messages, settings });

  // Repositories emit the name of a changed entity, which is the first element of its query keys.
  const dataChanges = createEmitter();
  const damagedFiles = createDamagedFiles({ platform });
  const database = createDatabase(platform.sqlite, damagedFiles);
  const backupRepository = createBackupRepository({ database, dataChanges });
  const bookmarkRepository = createBookmarkRepository({ platform, database, dataChanges });
  const flightAnalysisRepository = createFlightAnalysisRepository({ database, dataChanges });
  const flightRepository = createFlightRepository({ database, dataChanges });
  const flightTaskRepository = createFlightTaskRepository({ database, dataChanges });
  const importedFileRepository = createImportedFileRepository({ database });
  const logbookRepository = createLogbookRepository({ database, dataChanges });
  const trackSealer = createTrackSealer({ platform });
  const recordingRepository = createRecordingRepository({ database, dataChanges, trackSealer });
  const routeRepository = createRouteRepository({ platform, database, dataChanges });
  const thermalRepository = createThermalRepository({ database });

  // Maps
  const connectivity = createConnectivity({ platform });
  const tileFiles = createTileFiles({ platform });
  const regionCatalog = createRegionCatalog({
    platform,
    backgroundTasks,
    database,
    dataChanges,
    tileFiles,
  });
  const mapSources = createMapSources({ platform, messages, regionCatalog });
  const downloadQueue = createDownloadQueue({
    platform,
    messages,
    backgroundTasks,
    connectivity,
    tileFiles,
    regionCatalog,
    mapSources,
  });
  const tileStore = createTileStore({
    platform,
    messages,
    connectivity,
    tileFiles,
    regionCatalog,
    mapSources,
    downloadQueue,
  });
  const regionPackages = {
    ...createPackageImport({ platform, settings, tileFiles, regionCatalog, mapSources }),
    ...createPackageExport({ platform, tileFiles, regionCatalog }),
  };

  // Airspace
  const airspaceSettings = createAirspaceSettings({ platform, messages });
  const qnhHistory = createQnhHistory({ platform, messages, settings });
  const airspaceLibrary = createAirspaceLibrary({
    platform,
    messages,
    database,
    dataChanges,
    airspaceSettings,
  });
  const airspaceImport = createAirspaceImport({ platform, settings, airspaceLibrary });

  // Recording
  const locationAccess = createLocationAccess({ platform });
  const recorder = createRecorder({
    platform,
    messages,
    backgroundTasks,
    settings,
    gliders,
    dataChanges,
    flightRepository,
    recordingRepository,
  });

  // Live flight
  const terrain = createTerrain({ platform, tileFiles, regionCatalog });
  const goTo = createGoTo({ platform, messages });
  const flyDisplay = createFlyDisplay({ platform, messages, backgroundTasks, settings });
  const compass = createCompass({
    platform,
    backgroundTasks,
    settings,
    locationAccess,
    flyDisplay,
  });
  const landingFields = createLandingFields({
    backgroundTasks,
    settings,
    dataChanges,
    bookmarkRepository,
    flightAnalysisRepository,
  });
  const savedXc = createSavedXc({ platform, messages });
  const live = createLivePipeline({
    platform,
    backgroundTasks,
    recorder,
    terrain,
    inputs: {
      settings,
      compass,
      goTo,
      flyDisplay,
      landingFields,
      gliders,
      airspaceLibrary,
      airspaceSettings,
    },
  });
  connectLiveLoaders({
    platform,
    messages,
    backgroundTasks,
    live,
    recorder,
    savedXc,
    flightRepository,
  });
  connectTerrainLoader({ live, terrain, regionCatalog });
  live.addEventListener('fix', (_event, { flightState }) =>
    landingFields.followPosition(flightState.lastFix),
  );
  connectSideView({ platform, live, terrain, flyDisplay });
  connectReach({ platform, live, flyDisplay });
  connectLastExit({ platform, messages, settings, live, flyDisplay });
  connectStoredWind({ platform, live });
  const routeGuidance = createRouteGuidance({
    platform,
    messages,
    backgroundTasks,
    dataChanges,
    live,
    recorder,
    terrain,
    goTo,
    routeRepository,
    flightRepository,
  });
  const airspaceMonitor = createAirspaceMonitor({ platform, settings, live, airspaceSettings });
  const warningPermission = createWarningPermission({ platform, settings, live, airspaceLibrary });
  const thermals = createThermals({ platform, live, recorder, thermalRepository });
  const flightPhase = createFlightPhase({ platform, messages, settings, live, recorder });
  const liveScore = createLiveScore({ platform, live, terrain, flyDisplay, savedXc });
  const moveTarget = createMoveTarget({ live, goTo });
  const positionSharing = createPositionSharing({ platform, messages, settings, live });

  // Sensors
  const fixProcessor = createFixProcessor({
    platform,
    messages,
    live,
    recorder,
    startHeadlessServices,
  });
  const sensorInput = createSensorInput({
    platform,
    messages,
    backgroundTasks,
    settings,
    locationAccess,
    live,
    recorder,
    fixProcessor,
  });
  const bluetoothAccess = createBluetoothAccess({ platform, messages });
  const externalAltimeter = createExternalAltimeter({
    platform,
    messages,
    bluetoothAccess,
    live,
    recorder,
    fixProcessor,
  });
  const altimeterScanner = createAltimeterScanner({ platform, bluetoothAccess });
  const widgetLayouts = createWidgetLayouts({ platform, messages });

  // Routes
  const routePlanner = createRoutePlanner({ platform, terrain, bookmarkRepository });
  const routeLibrary = createRouteLibrary({ routeRepository });
  const flightTasks = createFlightTasks({
    platform,
    messages,
    settings,
    live,
    recorder,
    routeRepository,
    flightTaskRepository,
  });
  const routeImport = createRouteImport({ platform, settings, routeRepository });

  // Bookmarks
  const photoStore = createPhotoStore({ platform, database, bookmarkRepository });
  const bookmarks = createBookmarks({
    settings,
    bookmarkRepository,
    photoStore,
    live,
    goTo,
  });
  const setNameTranslation = createSetNameTranslation({ messages, settings, bookmarkRepository });
  const bookmarkImport = createBookmarkImport({ settings, bookmarkRepository, photoStore });
  const bookmarkExport = createBookmarkExport({ platform, bookmarkRepository, photoStore });

  // Logbook
  const flightAnalyzer = createFlightAnalyzer({
    platform,
    messages,
    backgroundTasks,
    dataChanges,
    terrain,
    flightRepository,
    flightAnalysisRepository,
    logbookRepository,
  });
  const flightEditor = createFlightEditor({ flightRepository, flightAnalyzer });
  const flightExport = createFlightExport({
    platform,
    settings,
    trackSealer,
    flightRepository,
    flightTaskRepository,
  });
  const flightAirspaceCheck = createFlightAirspaceCheck({
    qnhHistory,
    platform,
    terrain,
    airspaceLibrary,
    airspaceSettings,
  });
  const flightImport = createFlightImport({ platform, settings, flightRepository });
  const routeConversion = createRouteConversion({ flightRepository, routeRepository });

  // Backup
  const persistedStores = [
    settings,
    airspaceSettings,
    qnhHistory,
    gliders,
    widgetLayouts,
    mapSources,
    savedXc,
  ].map((service) => service.persistedStore);
  const isFlying = () =>
    recorder.store.getState().flight !== null || live.store.getState().phase.isInFlight;
  // These two keep their rows in memory.
  const reloadLibraries = () =>
    regionCatalog.loadNewRegions().then(() => airspaceLibrary.loadFiles());
  const backup = createBackup({
    platform,
    messages,
    settings,
    backupRepository,
    photoStore,
    persistedStores,
  });
  const logbookExport = createLogbookExport({
    platform,
    messages,
    settings,
    backupRepository,
    flightExport,
  });
  const rescue = createRescue({
    platform,
    messages,
    settings,
    database,
    damagedFiles,
    backupRepository,
    photoStore,
    regionCatalog,
    tileFiles,
    isFlying,
    reloadLibraries,
  });
  const restore = createRestore({
    platform,
    messages,
    settings,
    backupRepository,
    photoStore,
    tileFiles,
    persistedStores,
    rescue,
    isFlying,
    reloadLibraries,
  });
  connectWriteFailover({ messages, database, damagedFiles, backupRepository, recorder, rescue });

  // Files
  const sharedDirectory = createSharedDirectory({ platform, messages, importedFileRepository });
  const importDialogs = createImportDialogs();
  const importers = createImporters({
    airspaceImport,
    bookmarkImport,
    flightImport,
    regionPackages,
    restore,
    routeImport,
  });
  const fileImport = createFileImport({
    platform,
    messages,
    backgroundTasks,
    settings,
    importedFileRepository,
    sharedDirectory,
    importDialogs,
    importers,
    recorder,
    live,
  });
  const fileExport = createFileExport({ platform, messages, sharedDirectory });

  // Both lists start in order. The live pipeline needs only the first.
  const headlessServices = [
    savedXc,
    gliders,
    airspaceSettings,
    airspaceLibrary,
    goTo,
    routeGuidance,
  ];
  const uiServices = [
    sensorInput,
    qnhHistory,
    warningPermission,
    flyDisplay,
    compass,
    widgetLayouts,
    thermals,
    externalAltimeter,
    altimeterScanner,
    connectivity,
    regionCatalog,
    mapSources,
    downloadQueue,
    photoStore,
    setNameTranslation,
    flightAnalyzer,
    flightPhase,
    backup,
    restore,
    rescue,
    sharedDirectory,
    fileImport,
    fileExport,
  ];

  /** A service that fails to start is reported, and the others still start. */
  async function startEachService(services) {
    for (const service of services) {
      try {
        await service.startService();
      } catch (error) {
        messages.showError(error);
      }
    }
  }

  const startHeadlessOnce = memoizeSuccess(() => startEachService(headlessServices));

  /** Resolves with whether the settings have loaded. Without them, fixes get the default QNH. */
  async function startHeadlessServices() {
    const hasSettings = await settings.loadSettings().then(() => true, messages.showError);
    await startHeadlessOnce();
    return hasSettings === true;
  }

  /** Rejects, and can be called again, if the settings or the database cannot be opened. */
  async function startServices() {
    await settings.loadSettings();
    await rescue.openDatabase();
    await recorder.recoverFlight();
    await startHeadlessOnce();
    await startEachService(uiServices);
  }

  return {
    // Android can mount the UI again in a process that a recording has kept alive.
    startServices: memoizeSuccess(startServices),
    airspaceImport,
    airspaceLibrary,
    airspaceMonitor,
    airspaceSettings,
    altimeterScanner,
    backgroundTasks,
    backup,
    bluetoothAccess,
    bookmarkExport,
    bookmarkImport,
    bookmarkRepository,
    bookmarks,
    compass,
    connectivity,
    database,
    dataChanges,
    downloadQueue,
    externalAltimeter,
    fileExport,
    fileImport,
    fixProcessor,
    flightAirspaceCheck,
    flightAnalysisRepository,
    flightAnalyzer,
    flightEditor,
    flightExport,
    flightImport,
    flightPhase,
    flightRepository,
    flightTasks,
    flyDisplay,
    gliders,
    goTo,
    importDialogs,
    importedFileRepository,
    landingFields,
    live,
    liveScore,
    locationAccess,
    logbookExport,
    logbookRepository,
    mapSources,
    messages,
    moveTarget,
    photoStore,
    platform,
    positionSharing,
    recorder,
    regionCatalog,
    regionPackages,
    rescue,
    restore,
    routeConversion,
    routeGuidance,
    routeImport,
    routeLibrary,
    routePlanner,
    routeRepository,
    savedXc,
    sensorInput,
    settings,
    sharedDirectory,
    terrain,
    thermals,
    tileFiles,
    tileStore,
    warningPermission,
    widgetLayouts,
  };
}
