import fc from 'fast-check';
import { calculatePressure } from '../../../src/domain/instruments/atmosphere';
import {
  ENVIRONMENTAL_SENSING_PACKET,
  SENSBOX_PACKET,
  SENTENCE_SAMPLES,
} from '../../fixtures/altimeterSentences';
import {
  buildLk8ex1Line,
  buildPrsLine,
  HM10_CHARACTERISTIC,
  XC_TRACER,
} from '../../fixtures/bluetoothDevices';
import {
  advanceInSteps,
  createPairedServices,
  getFlightState,
  startPairing,
  streamPressure,
} from '../../support/altimeter';
import { createFix } from '../../support/fixes';

const { id: DEVICE_ID } = XC_TRACER;
const UUID_SUFFIX = '-0000-1000-8000-00805f9b34fb';
const NORDIC_UART = {
  serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  characteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
};
const TEXT_PACKET = new TextEncoder().encode(buildLk8ex1Line(845.56));
const LXWP0_LINE = '$LXWP0,N,,1500.0,1.25,,,,,,215,,*59\r\n';

/** Returns an array of the current flight state that also receives every later one. */
function collectFlightStates({ live }) {
  const flightStates = [live.store.getState().flightState];
  live.store.subscribe(({ flightState }) => flightStates.push(flightState));
  return flightStates;
}

function findMaxVarioError(flightStates, expectedMs) {
  return Math.max(...flightStates.map(({ varioMs }) => Math.abs((varioMs ?? NaN) - expectedMs)));
}

test.each(SENTENCE_SAMPLES)('%s, split at every index, gives %s', async (line, expectedHpa) => {
  const { services, bluetooth } = await startPairing();
  const text = `${line}\r\n`;
  const pressuresHpa = [];

  for (let splitIndex = 0; splitIndex <= text.length; splitIndex += 1) {
    // Longer than pressure stays valid, so that no value survives from the previous index.
    await advanceInSteps(services, 3.6, () => {
      bluetooth.sendText(DEVICE_ID, text.slice(0, splitIndex));
      bluetooth.sendText(DEVICE_ID, text.slice(splitIndex));
    });
    pressuresHpa.push(getFlightState(services).pressureHpa);
  }

  const expectedPressure = expectedHpa && expect.closeTo(expectedHpa, 2);
  expect(pressuresHpa).toEqual(Array(text.length + 1).fill(expectedPressure));
});

test.each([
  ['HM-10', `0000ffe0${UUID_SUFFIX}`, `0000ffe1${UUID_SUFFIX}`, TEXT_PACKET, 845.56],
  ['SkyDrop 2', `0000ffe0${UUID_SUFFIX}`, `0000ffe4${UUID_SUFFIX}`, TEXT_PACKET, 845.56],
  [
    'SkyDrop 1',
    'e079c6a0-aa8b-11e3-a903-0002a5d5c51b',
    `0000ffe1${UUID_SUFFIX}`,
    TEXT_PACKET,
    845.56,
  ],
  ['Nordic UART', NORDIC_UART.serviceUuid, NORDIC_UART.characteristicUuid, TEXT_PACKET, 845.56],
  [
    'Microchip UART',
    '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    '49535343-1e4d-4bd9-ba61-23c647249616',
    TEXT_PACKET,
    845.56,
  ],
  [
    'Environmental Sensing',
    `0000181a${UUID_SUFFIX}`,
    `00002a6d${UUID_SUFFIX}`,
    ENVIRONMENTAL_SENSING_PACKET,
    845.563,
  ],
  [
    'SensBox',
    'aba27100-143b-4b81-a444-edcd0000f020',
    'aba27100-143b-4b81-a444-edcd0000f022',
    SENSBOX_PACKET,
    845.59,
  ],
])('reads a device with %s', async (_name, serviceUuid, characteristicUuid, bytes, expectedHpa) => {
  const characteristics = [{ serviceUuid, characteristicUuid }];
  const { services, bluetooth } = await startPairing({ ...XC_TRACER, characteristics });

  await advanceInSteps(services, 1, () => bluetooth.sendBytes(DEVICE_ID, bytes));

  expect(getFlightState(services).pressureHpa).toBeCloseTo(expectedHpa, 2);
});

test('reads a device that sends on only the second of its transports', async () => {
  const characteristics = [HM10_CHARACTERISTIC, NORDIC_UART];
  const { services, bluetooth } = await startPairing({ ...XC_TRACER, characteristics });

  await advanceInSteps(services, 1, () => bluetooth.sendBytes(DEVICE_ID, TEXT_PACKET, NORDIC_UART));

  expect(getFlightState(services).pressureHpa).toBe(845.56);
});

test('uses only the pressure of a device that also sends a rounded altitude', async () => {
  const { services, bluetooth } = await startPairing();

  await advanceInSteps(services, 1, () =>
    bluetooth.sendText(DEVICE_ID, LXWP0_LINE + buildLk8ex1Line(840)),
  );

  expect(getFlightState(services).pressureHpa).toBe(840);
});

test('reads a device whose packets arrive at alternating intervals', async () => {
  const { services, bluetooth } = await startPairing();

  for (const intervalMillis of [200, 800, 200, 800, 200, 800]) {
    services.platform.clock.advanceTime(intervalMillis);
    bluetooth.sendBytes(DEVICE_ID, TEXT_PACKET);
  }

  expect(getFlightState(services).pressureHpa).toBe(845.56);
});

test('uses no PRS value from before a silence', async () => {
  const { services, bluetooth } = await startPairing();
  await advanceInSteps(services, 2, () => bluetooth.sendText(DEVICE_ID, buildPrsLine(800)));
  await advanceInSteps(services, 5);
  const flightStates = collectFlightStates(services);

  await advanceInSteps(services, 2, () => bluetooth.sendText(DEVICE_ID, buildPrsLine(798)));

  expect(new Set(flightStates.map(({ pressureHpa }) => pressureHpa))).toEqual(new Set([null, 798]));
});

test('reads pressure after 100 KB of noise', async () => {
  const { services, bluetooth } = await createPairedServices();
  const noise = fc.uint8Array({ minLength: 100, maxLength: 100 });
  fc.sample(noise, { seed: 1, numRuns: 1000 }).forEach((bytes) =>
    bluetooth.sendBytes(DEVICE_ID, bytes),
  );

  await streamPressure(services, 1, 801);

  expect(getFlightState(services).pressureHpa).toBe(801);
});

describe('a 50 Hz device', () => {
  async function streamFor10Seconds(selectStore) {
    const { services, bluetooth } = await startPairing();
    const sendLine = () => bluetooth.sendText(DEVICE_ID, buildPrsLine(800));
    await advanceInSteps(services, 1, sendLine, 20);
    const listener = jest.fn();
    selectStore(services).subscribe(listener);
    await advanceInSteps(services, 10, sendLine, 20);
    return listener;
  }

  test('updates the readings five times a second, beside the 1 Hz tick', async () => {
    expect(await streamFor10Seconds(({ live }) => live.store)).toHaveBeenCalledTimes(60);
  });

  test('never updates the status', async () => {
    const listener = await streamFor10Seconds(({ externalAltimeter }) => externalAltimeter.store);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('a steady 3 m/s climb', () => {
  async function startClimb(stepMillis = 100) {
    const { services, bluetooth } = await startPairing();
    const sendSample = (timeS) =>
      bluetooth.sendText(DEVICE_ID, buildLk8ex1Line(calculatePressure(2000 + 3 * timeS)));
    await advanceInSteps(services, 7, sendSample, stepMillis);
    return { services, sendSample, flightStates: collectFlightStates(services) };
  }

  test.each([1, 4, 10, 50])('reads within 0.1 m/s at %i Hz', async (rateHz) => {
    const { services, sendSample, flightStates } = await startClimb(1000 / rateHz);

    await advanceInSteps(services, 5, sendSample, 1000 / rateHz);

    expect(findMaxVarioError(flightStates, 3)).toBeLessThan(0.1);
  });

  test('reads within 0.1 m/s after the thread was blocked for 1.5 s', async () => {
    const { services, sendSample, flightStates } = await startClimb();
    const queuedTimesS = [];

    await advanceInSteps(services, 1.5, (timeS) => queuedTimesS.push(timeS), 100);
    queuedTimesS.forEach(sendSample);
    await advanceInSteps(services, 5, sendSample, 100);

    expect(findMaxVarioError(flightStates, 3)).toBeLessThan(0.1);
  });

  test('is never misread after the device time was corrected by 1 s', async () => {
    const { services, sendSample, flightStates } = await startClimb();
    const { clock } = services.platform;

    clock.setTime(clock.getTime() + 1000);
    await advanceInSteps(services, 5, sendSample, 100);

    const statesWithVario = flightStates.filter(({ varioMs }) => varioMs !== null);
    expect(statesWithVario.length).toBeGreaterThan(15);
    expect(findMaxVarioError(statesWithVario, 3)).toBeLessThan(0.1);
  });
});

describe('level flight with the sources 50 m apart', () => {
  async function startLevelFlight() {
    const { services, bluetooth } = await startPairing();
    const { barometer, clock, location } = services.platform;
    const flyWithSources = (sources) =>
      advanceInSteps(services, 6, async (timeS) => {
        if (sources.includes('external')) {
          bluetooth.sendText(DEVICE_ID, buildLk8ex1Line(calculatePressure(2100)));
        }
        if (sources.includes('phone')) {
          barometer.emitPressure(calculatePressure(2050));
        }
        if (Number.isInteger(timeS)) {
          await location.emitFix(createFix({ t: clock.getTime(), gpsAltM: 2000 }));
        }
      });
    await services.settings.updateSettings({ qnhSetAt: clock.getTime() });
    await flyWithSources(['external', 'phone']);
    return { services, bluetooth, flyWithSources, flightStates: collectFlightStates(services) };
  }

  function listAltitudeSteps(flightStates) {
    return flightStates
      .map(({ altitudeM }) => Math.round(altitudeM))
      .filter((altitudeM, index, altitudesM) => altitudeM !== altitudesM[index - 1]);
  }

  test('the vario stays within 0.1 m/s as sources fall silent and return', async () => {
    const { flyWithSources, flightStates } = await startLevelFlight();

    for (const sources of [
      ['phone'],
      [],
      ['phone'],
      ['external', 'phone'],
      ['external'],
      [],
      ['external'],
    ]) {
      await flyWithSources(sources);
    }

    expect(listAltitudeSteps(flightStates)).toEqual([2100, 2050, 2000, 2050, 2100, 2000, 2100]);
    expect(findMaxVarioError(flightStates, 0)).toBeLessThan(0.1);
  });

  test('the vario stays within 0.1 m/s through a disconnection', async () => {
    const { bluetooth, flyWithSources, flightStates } = await startLevelFlight();

    bluetooth.removeDevice(DEVICE_ID);
    await flyWithSources(['phone']);
    bluetooth.addDevice(XC_TRACER);
    await flyWithSources(['external', 'phone']);

    expect(listAltitudeSteps(flightStates)).toEqual([2100, 2050, 2100]);
    expect(findMaxVarioError(flightStates, 0)).toBeLessThan(0.1);
  });

  test.each(['external', 'phone'])(
    'the %s vario stays within 0.1 m/s when QNH changes',
    async (source) => {
      const { services, flyWithSources, flightStates } = await startLevelFlight();
      await flyWithSources([source]);
      const previousAltitudeM = getFlightState(services).altitudeM;

      await services.settings.updateSettings({ qnhHpa: 1030 });
      await flyWithSources([source]);

      expect(getFlightState(services).altitudeM - previousAltitudeM).toBeCloseTo(131.6, 0);
      expect(findMaxVarioError(flightStates, 0)).toBeLessThan(0.1);
    },
  );
});
