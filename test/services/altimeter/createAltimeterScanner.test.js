import { BLUEFLY, HM10_CHARACTERISTIC, XC_TRACER } from '../../fixtures/bluetoothDevices';
import { createTestServices } from '../../support/createTestServices';

async function startScan({ state = 'on', scanProblem = null } = {}) {
  const { altimeterScanner, platform } = await createTestServices();
  await platform.bluetooth.setState(state);
  platform.bluetooth.setScanProblem(scanProblem);
  await altimeterScanner.startScan();
  return {
    ...platform,
    altimeterScanner,
    getScan: altimeterScanner.store.getState,
    listNames: () => altimeterScanner.store.getState().devices.map((device) => device.name),
  };
}

test('lists each device once, in the order of discovery', async () => {
  const { bluetooth, listNames } = await startScan();

  [BLUEFLY, XC_TRACER, BLUEFLY].forEach(bluetooth.addDevice);

  expect(listNames()).toEqual(['BlueFly-4102', 'XC Tracer']);
});

test('lists a nameless device only if it advertises an altimeter service', async () => {
  const { bluetooth, listNames } = await startScan();

  bluetooth.addDevice({ id: 'AA:01', name: null });
  bluetooth.addDevice({ id: 'AA:02', name: null, serviceUuids: [HM10_CHARACTERISTIC.serviceUuid] });

  expect(listNames()).toEqual(['AA:02']);
});

test('takes a name that arrives in a later advertisement', async () => {
  const { bluetooth, listNames } = await startScan();

  bluetooth.addDevice({
    ...XC_TRACER,
    name: null,
    serviceUuids: [HM10_CHARACTERISTIC.serviceUuid],
  });
  bluetooth.addDevice(XC_TRACER);

  expect(listNames()).toEqual(['XC Tracer']);
});

test.each([
  ['after 12 s', ({ clock }) => clock.advanceTime(12_000)],
  ['in the background', ({ appState }) => appState.setActive(false)],
  ['on a reset', ({ altimeterScanner }) => altimeterScanner.resetScan()],
])('stops the radio %s', async (_description, runAction) => {
  const context = await startScan();
  expect(context.bluetooth.inspectRadio().isScanning).toBe(true);

  await runAction(context);

  expect(context.bluetooth.inspectRadio().isScanning).toBe(false);
});

test.each(['off', 'denied', 'unsupported'])('reports the Bluetooth state %s', async (state) => {
  const { getScan } = await startScan({ state });

  expect(getScan()).toMatchObject({ status: 'blocked', problem: state });
});

test.each(['denied', 'locationOff', 'scanFailed'])(
  'reports the scan problem %s',
  async (scanProblem) => {
    const { getScan } = await startScan({ scanProblem });

    expect(getScan()).toMatchObject({ status: 'blocked', problem: scanProblem });
  },
);

test.each(['off', 'unknown'])(
  'starts by itself when the state changes from %s to on',
  async (state) => {
    const { bluetooth, listNames } = await startScan({ state });

    await bluetooth.setState('on');
    bluetooth.addDevice(XC_TRACER);

    expect(listNames()).toEqual(['XC Tracer']);
  },
);

test('starts by itself on return from the location settings', async () => {
  const { appState, bluetooth, getScan } = await startScan({ scanProblem: 'locationOff' });

  await appState.setActive(false);
  bluetooth.setScanProblem(null);
  await appState.setActive(true);

  expect(getScan().status).toBe('scanning');
});
