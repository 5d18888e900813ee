import {
  BLUEFLY,
  buildLk8ex1Line,
  buildPrsLine,
  HEART_RATE_MONITOR,
  XC_TRACER,
} from '../../test/fixtures/bluetoothDevices';

const DEVICES = [XC_TRACER, BLUEFLY, HEART_RATE_MONITOR];

// Two real sensors never agree; this one reads about 15 m above the phone.
const SENSOR_OFFSET_HPA = -1.5;
// A BlueFly sends 50 lines a second, and the simulator has five steps a second.
const PRS_LINES_PER_STEP = 10;
const CONNECT_TIMEOUT_STEP_COUNT = 75;

let isSendingPressure = true;
let stepCount = 0;

function setDevicesInRange({ bluetooth }, isInRange) {
  DEVICES.forEach((device) =>
    isInRange ? bluetooth.addDevice(device) : bluetooth.removeDevice(device.id),
  );
}

export default {
  extendPlatform: (platform, { options }) =>
    setDevicesInRange(platform, options.hasBluetoothDevices ?? true),

  onSimulatorSample({ bluetooth }, { pressureHpa }) {
    stepCount += 1;
    if (stepCount % CONNECT_TIMEOUT_STEP_COUNT === 0) {
      bluetooth.expireAttempts();
    }
    if (isSendingPressure && pressureHpa !== null) {
      const sensorPressureHpa = pressureHpa + SENSOR_OFFSET_HPA;
      bluetooth.sendText(XC_TRACER.id, buildLk8ex1Line(sensorPressureHpa));
      bluetooth.sendText(BLUEFLY.id, buildPrsLine(sensorPressureHpa).repeat(PRS_LINES_PER_STEP));
    }
  },

  controls: [
    {
      label: 'Bluetooth',
      options: ['on', 'off', 'denied', 'unsupported'],
      getValue: ({ platform }) => platform.bluetooth.inspectRadio().state,
      setValue: ({ platform }, state) => platform.bluetooth.setState(state),
    },
    {
      label: 'Scan fault',
      options: ['none', 'denied', 'locationOff', 'scanFailed'],
      getValue: ({ platform }) => platform.bluetooth.inspectRadio().scanProblem ?? 'none',
      setValue: ({ platform }, problem) =>
        platform.bluetooth.setScanProblem(problem === 'none' ? null : problem),
    },
    {
      label: 'Devices in range',
      getValue: ({ platform }) => platform.bluetooth.inspectRadio().deviceIds.length > 0,
      setValue: ({ platform }, isInRange) => setDevicesInRange(platform, isInRange),
    },
    {
      label: 'Varios send pressure',
      getValue: () => isSendingPressure,
      setValue(_preview, isOn) {
        isSendingPressure = isOn;
      },
    },
  ],
};
