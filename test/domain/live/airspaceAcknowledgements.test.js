import { createAcknowledgement, runAirspaceStep } from '../../support/airspaceStep';

const INSIDE = { x: 100 };

const listAlertIds = (boxes, changes) =>
  runAirspaceStep(boxes, changes).alerts.map(({ airspace }) => airspace.id);

test('an OK on an alert that has ended keeps the earlier OK on another', () => {
  const changes = [INSIDE, createAcknowledgement('inside'), createAcknowledgement('near', 1)];

  expect(listAlertIds([{}, { westM: 5000 }], changes)).toEqual([]);
});

test('an OK on "inside" ends when the next fix is 5 km away', () => {
  const changes = [
    INSIDE,
    createAcknowledgement('inside'),
    { timeS: 50, x: -5000 },
    { timeS: 100, ...INSIDE },
  ];

  expect(listAlertIds([{}], changes)).toEqual([0]);
});

test('an OK holds for an entry that is predicted from more than 1 km away', () => {
  const changes = [
    { x: -1150, speedMs: 20 },
    createAcknowledgement('near'),
    { timeS: 1, x: -1130 },
  ];

  expect(listAlertIds([{}], changes)).toEqual([]);
});

test('a cyclist inside an airspace gets no warning', () => {
  expect(runAirspaceStep([{}], [{ ...INSIDE, transport: 'bike' }])).toMatchObject({
    warnings: [],
    alerts: [],
  });
});
