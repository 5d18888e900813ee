import { LOGBOOK_FIXTURES } from '../e2e/support/logbookActions';
import { SAMPLE_FLIGHTS, simulateSampleFlight } from '../../dev/sampleData/sampleFlights';
import { TEST_START_TIME } from '../fakes/createFakeClock';
import { test as screenshotTest } from './support/fixtures';
import { fastForward } from './support/flightActions';

const test = screenshotTest.extend(LOGBOOK_FIXTURES);

const VALUE_METER_TYPES = [
  'wind',
  'averageClimb',
  'thermalGain',
  'glide',
  'requiredGlide',
  'arrivalHeight',
];
const LAYOUTS = {
  airPortrait: createWidgets({ x: 0, y: 0.68, w: 0.49, h: 0.32 }, (index) => ({
    x: (index % 3) * 0.34,
    y: Math.floor(index / 3) * 0.15,
    w: 0.32,
    h: 0.135,
  })),
  airLandscape: createWidgets({ x: 0.21, y: 0, w: 0.15, h: 0.48 }, (index) => ({
    x: Math.floor(index / 3) * 0.8,
    y: (index % 3) * 0.34,
    w: 0.2,
    h: 0.32,
  })),
};

function createWidgets(thermalFrame, getValueMeterFrame) {
  const widgets = [
    { id: 'thermal', type: 'thermal', ...thermalFrame },
    ...VALUE_METER_TYPES.map((type, index) => ({ id: type, type, ...getValueMeterFrame(index) })),
  ];
  return { glide: widgets, thermal: widgets };
}

test('the soaring meters', async ({ app, captureScreen }) => {
  await app.openApp({ sampleData: ['maps'] });
  await app.evaluateInPreview(async ({ services }, layouts) => {
    await services.widgetLayouts.saveLayouts(layouts);
    await services.recorder.startRecording();
    await services.goTo.setDestination({ name: 'Landing', lat: 47.288, lon: 11.392 });
  }, LAYOUTS);
  const setSunlightMeters = (isOn) =>
    app.evaluateInPreview(
      ({ services }, sunlightMeters) => services.settings.updateSettings({ sunlightMeters }),
      isOn,
    );
  await captureScreen('soaring-meters-unknown');

  await fastForward(app, 130);
  await captureScreen('soaring-meters-thermal');

  await setSunlightMeters(true);
  await captureScreen('soaring-meters-sunlight');

  await setSunlightMeters(false);
  await fastForward(app, 500);
  await captureScreen('soaring-meters-glide');
});

for (const [shape, sampleFlight] of [
  ['free', SAMPLE_FLIGHTS[0]],
  ['triangle', SAMPLE_FLIGHTS[1]],
]) {
  test(`the analysis of a ${shape} flight`, async ({ app, page, t, logbook, captureScreen }) => {
    const { name } = sampleFlight;
    await app.openApp();
    await logbook.storeFlight({
      name,
      points: simulateSampleFlight(sampleFlight, TEST_START_TIME),
    });
    await logbook.openFlight(name);
    const tagEnding = t('soaring.score.tag', { type: '', points: '|' }).split('|')[1];
    const scoreTag = page.getByRole('button', { name: tagEnding });
    await scoreTag.waitFor();
    await captureScreen(`soaring-${shape}-course`);

    await scoreTag.tap();
    await captureScreen(`soaring-${shape}-score`);
    await logbook.getButton('common.close').tap();

    await page.getByRole('button', { name: t('logbook.soaring.title') }).tap();
    await captureScreen(`soaring-${shape}-thermals`);
  });
}
