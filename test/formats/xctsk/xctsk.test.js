import { deflateSync } from 'node:zlib';
import { buildXctsk, buildXctskCode } from '../../../src/formats/xctsk/buildXctsk';
import { parseXctsk } from '../../../src/formats/xctsk/parseXctsk';
import { decodeIntegers } from '../../../src/formats/xctsk/polyline';
import { SAMPLE_TASK } from '../../../dev/sampleData/sampleTasks';

const ROUTE = {
  points: SAMPLE_TASK.points.map((point) => ({ ...point, description: `Säntis ${point.name}` })),
  task: {
    startType: 'elapsed',
    gateTimesS: [86_100, 600],
    deadlineS: 18_000,
    goalType: 'line',
    finishHeightM: 300,
    earthModel: 'sphere',
    takeoffOpenS: 80_000,
    takeoffCloseS: 0,
  },
};
const FILE = buildXctsk(ROUTE);
const CODE = buildXctskCode(ROUTE);

const compressText = (text) => `XCTSKZ:${deflateSync(text).toString('base64')}`;

test("decodes the integers of Google's example", () => {
  expect(decodeIntegers('_p~iF~ps|U')).toEqual([3_850_000, -12_020_000]);
});

test.each([
  ['a file', FILE],
  ['a code', CODE],
  ['a file after the prefix', `XCTSK:${FILE}`],
  ['a compressed code', compressText(CODE.slice('XCTSK:'.length))],
  ['a message', `Today's task: ${CODE} Briefing at 10.`],
  ['a compressed code in a message', `Task 3\n${compressText(FILE)}\n\nGood luck`],
  ['a code that a mail program has wrapped', `\n${CODE.replace(/.{72}/g, '$&\r\n')}\n`],
])('returns the same task from %s', (_, text) => {
  expect(parseXctsk(text)).toEqual(ROUTE);
});

test('writes a code in ASCII', () => {
  expect(CODE).toMatch(/^[ -~]+$/);
});

test('writes a plain route without cylinders', () => {
  expect(parseXctsk(buildXctskCode({ points: ROUTE.points, task: null })).task).toBeNull();
});

test("converts SeeYou's finish altitude above sea level to a height", () => {
  const text = CODE.replace(',"fa":300', '').replace(/}$/, ',"o":{"fa":1000}}');

  expect(parseXctsk(text).task.finishHeightM).toBe(120);
});

test.each([
  ['a link', 'https://example.com/task', 'noTask'],
  ['version 3', CODE.replace('"version":2', '"version":3'), 'unknownVersion'],
  ['a cut code', CODE.slice(0, -20), 'damaged'],
  ['a cut compressed code', compressText(FILE).slice(0, -40), 'damaged'],
  ['a latitude of 147', FILE.replace('47.305', '147.305'), 'damaged'],
  ['a negative radius', FILE.replace('6000', '-6000'), 'damaged'],
  ['a gate at 25:55', FILE.replace('23:55', '25:55'), 'damaged'],
  ['two starts', FILE.replace('"ESS"', '"SSS"'), 'roleOrder'],
  ['a code that inflates to 4 MB', compressText(' '.repeat(4e6)), 'tooLarge'],
])('refuses %s', (_, text, code) => {
  expect(() => parseXctsk(text)).toThrow(expect.objectContaining({ code: `tasks.errors.${code}` }));
});
