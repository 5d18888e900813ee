import { INITIAL_CHOICE, updateChoice } from '../../../src/domain/xc/moveChoice';

const PLANE = { position: { x: 0, y: 0 }, course: { scoreM: 50_000 } };

function createCandidate(kind, gainPerDistance) {
  const distanceM = 5000;
  const scoreM = PLANE.course.scoreM + gainPerDistance * distanceM;
  return { kind, target: { x: distanceM, y: 0 }, distanceM, scoreM };
}

/** Each update maps the kinds of its candidates to their points per km. */
function listChosenKinds(updates) {
  let choice = INITIAL_CHOICE;
  return updates.map((gains) => {
    const candidates = Object.entries(gains).map((entry) => createCandidate(...entry));
    choice = updateChoice(choice, candidates, PLANE);
    return choice.candidate?.kind ?? null;
  });
}

const repeatValue = (value, count) => new Array(count).fill(value);

test.each([
  ['chooses the most points per km', [{ close: 2, sector: 3 }], ['sector']],
  ['chooses no move that gains less than flying on', [{ close: 0.9 }], [null]],
  [
    'keeps a move for three updates against a much better one',
    [{ close: 2 }, ...repeatValue({ close: 2, sector: 9 }, 3)],
    ['close', 'close', 'close', 'sector'],
  ],
  [
    'keeps a move against a slightly better one',
    [{ close: 2 }, ...repeatValue({ close: 2, sector: 2.5 }, 3)],
    repeatValue('close', 4),
  ],
  ['drops a completed move at once', [{ close: 2 }, { sector: 2 }], ['close', 'sector']],
  ['drops a move that gains nothing at once', [{ close: 2 }, { close: 0 }], ['close', null]],
  [
    'waits three updates after the last move',
    [{ close: 2 }, {}, ...repeatValue({ close: 2 }, 3)],
    ['close', null, null, null, 'close'],
  ],
])('%s', (_title, updates, expectedKinds) => {
  expect(listChosenKinds(updates)).toEqual(expectedKinds);
});

test.each([
  ['leaves out', 500, null],
  ['offers', 8000, 'close'],
])('%s a closing 200 m away that gains %i m', (_title, gainM, expectedKind) => {
  const scoreM = PLANE.course.scoreM + gainM;
  const candidates = [{ kind: 'close', target: { x: 200, y: 0 }, distanceM: 200, scoreM }];

  const { candidate } = updateChoice(INITIAL_CHOICE, candidates, PLANE);

  expect(candidate?.kind ?? null).toBe(expectedKind);
});
