import { locateKm } from '../../support/xc';

const createPoint = (name, positionKm) => ({ name, ...locateKm(positionKm) });

export const PLANNED_TRIANGLE = {
  name: 'Karwendel FAI',
  points: [
    createPoint('Seegrube', [0, 0]),
    createPoint('Rofan', [30, 16]),
    createPoint('Vorderriss', [4, 29]),
    createPoint('Seegrube', [0, 0]),
  ],
};

export const PLANNING_FIELDS = [
  { ...createPoint('Hötting', [1, -4]), altM: 600 },
  { ...createPoint('Gnadenwald', [14, 2]), altM: 870 },
  { ...createPoint('Maurach', [28, 12]), altM: 960 },
  { ...createPoint('Eng', [14, 12]), altM: 1200 },
  { ...createPoint('Mittenwald', [-8, 15]), altM: 920 },
];

export function storeFields(app, fields) {
  const bookmarks = fields.map((field) => ({
    ...field,
    kind: 'landing',
    description: '',
    photoNames: [],
  }));
  return app.evaluateInPreview(
    ({ services }, values) => services.bookmarkRepository.addToSet(values),
    { name: 'Fields', bookmarks },
  );
}

/** Delivers `fixes` to an app opened with the scenario 'none', and waits for their score. */
export function flyFixes(app, fixes) {
  return app.evaluateInPreview(async ({ platform: { clock, location }, services }, values) => {
    for (const fix of values) {
      clock.advanceTime(Math.max(0, fix.t - clock.getTime()));
      await location.emitFix(fix);
    }
    await services.liveScore.waitUntilScored();
  }, fixes);
}
