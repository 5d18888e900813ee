import { REPLAY_FILE_NAME } from '../createSimulation';

const SIMULATED_SCENARIOS = ['flight', 'standing', 'walking'];

function createConditionControl(label, name, { needsRestart = false } = {}) {
  return {
    label,
    getValue: ({ conditions }) => conditions[name],
    async setValue({ conditions, restartApp }, value) {
      conditions[name] = value;
      if (needsRestart) {
        await restartApp();
      }
    },
  };
}

function createAccessControl(label, name) {
  return {
    label,
    getValue: async ({ platform }) => (await platform.location.getAccess())[name],
    async setValue({ platform, services }, value) {
      platform.location.setAccess({ [name]: value });
      await services?.locationAccess.refreshAccess();
    },
  };
}

export const CORE_CONTROLS = {
  simulation: [
    {
      label: 'Scenario',
      options: ({ sampleFileNames }) =>
        sampleFileNames.includes(REPLAY_FILE_NAME)
          ? [...SIMULATED_SCENARIOS, 'replay']
          : SIMULATED_SCENARIOS,
      getValue: ({ simulation }) => simulation.getProgress().scenario,
      setValue: ({ simulation }, scenario) => simulation.startScenario({ scenario }),
    },
    { ...createConditionControl('Time factor', 'speed'), options: [0, 1, 2, 5, 20, 60] },
    { label: 'Skip 5 minutes', runAction: ({ simulation }) => simulation.advanceTime(300) },
    { label: 'Land', runAction: ({ simulation }) => simulation.startLanding() },
    {
      label: 'Back to launch',
      runAction: ({ simulation }) =>
        simulation.startScenario({ ...simulation.getProgress(), stepCount: 0 }),
    },
    { label: 'Load sample data', runAction: ({ loadSampleData }) => loadSampleData() },
  ],
  sensors: [
    {
      ...createAccessControl('Location permission', 'permission'),
      options: ['undetermined', 'granted', 'denied'],
    },
    createAccessControl('Background permission', 'hasBackgroundPermission'),
    createAccessControl('Precise location', 'isPrecise'),
    createAccessControl('Location services', 'areServicesEnabled'),
    createAccessControl('GPS hardware', 'hasGps'),
    createConditionControl('GPS signal', 'hasSignal'),
    createConditionControl('Barometer', 'hasBarometer'),
  ],
  system: [
    {
      label: 'In the background',
      getValue: ({ platform }) => !platform.appState.isActive(),
      setValue: ({ platform }, isInBackground) => platform.appState.setActive(!isInBackground),
    },
    {
      label: 'Disk full',
      getValue: ({ platform }) => platform.disk.getFreeBytes() === 0,
      setValue: ({ platform }, isFull) => platform.disk.setFull(isFull),
    },
    createConditionControl('Startup failure', 'hasStartupFailure', { needsRestart: true }),
    createConditionControl('Map token', 'hasMapToken', { needsRestart: true }),
    { label: 'Kill', runAction: ({ killApp }) => killApp() },
    { label: 'Kill, keep the task', runAction: ({ killApp }) => killApp({ keepsTask: true }) },
    { label: 'Relaunch', runAction: ({ restartApp }) => restartApp() },
    { label: 'Erase the phone', runAction: ({ snapshots }) => snapshots.erasePhone() },
  ],
};
