import { buildBoxText } from '../../support/airspace';
import { flyFaultyGlide } from '../../support/faultyFlights';
import { importPickedFile } from '../../support/files';
import { startTestRecording } from '../../support/recording';

// The glide is inside from 200 s to 260 s, at 2,800 m to 2,740 m.
const AIRSPACE = buildBoxText({ westM: -5000, southM: 2000, northM: 2600, floor: '2500m MSL' });

async function listStatesInside(fault) {
  const services = await startTestRecording();
  await importPickedFile(services, 'airspace', AIRSPACE);
  const states = await flyFaultyGlide(services, {
    durationS: 255,
    faultPeriodS: [150, 255],
    ...fault,
  });
  return states.slice(205);
}

const listLevels = (states) => [
  ...new Set(states.map(({ airspace }) => airspace.alerts[0]?.level)),
];

test('the airspace warning continues while GPS time is two minutes early', async () => {
  const states = await listStatesInside({ changeFix: (fix) => ({ t: fix.t - 120_000 }) });

  expect(listLevels(states)).toEqual(['inside']);
});

describe('while the GPS altitude is 800 m low, with a steady barometer and no QNH', () => {
  const fault = { hasBarometer: true, changeFix: (fix) => ({ gpsAltM: fix.gpsAltM - 800 }) };

  test('the airspace warning continues', async () => {
    expect(listLevels(await listStatesInside(fault))).toEqual(['inside']);
  });

  test('the barometer carries the altitude', async () => {
    const states = await listStatesInside(fault);

    expect(states.at(-1).flightState).toMatchObject({
      altitudeM: expect.closeTo(2746),
      altitudeSource: 'baro',
    });
  });
});
