import {
  buildTileUrl,
  findTemplateProblem,
  normalizeUrlTemplate,
} from '../../../src/domain/tiles/urlTemplate';

test.each([
  ['https://tiles.example/{z}/{x}/{y}.png', 'https://tiles.example/3/4/2.png'],
  [
    'https://tiles.example/wmts?ROW={y}&COL={x}&MATRIX={z}',
    'https://tiles.example/wmts?ROW=2&COL=4&MATRIX=3',
  ],
  ['https://tiles.example/{z}/{x}/{-y}', 'https://tiles.example/3/4/5'],
])('fills in %s', (urlTemplate, expectedUrl) => {
  expect(buildTileUrl(urlTemplate, { z: 3, x: 4, y: 2 })).toBe(expectedUrl);
});

test.each([
  '  https://a.tiles.example/{z}/{x}/{y}.png\n',
  'Https://a.tiles.example/{Z}/{X}/{Y}.png',
  'https://a.tiles.example/%7Bz%7D/%7bx%7d/%7By%7D.png',
  'https://a.tiles.example/${z}/${x}/${y}.png',
  'https://{s}.tiles.example/{zoom}/{ x }/{y}{r}.png',
])('normalizes %j', (text) => {
  expect(normalizeUrlTemplate(text)).toBe('https://a.tiles.example/{z}/{x}/{y}.png');
});

test.each([
  ['https://tiles.example:8443/{z}/{x}/{y}@2x.png?key=abc', null],
  ['', 'notHttps'],
  ['http://tiles.example/{z}/{x}/{y}', 'notHttps'],
  ['file:///tiles/{z}/{x}/{y}', 'notHttps'],
  ['https://tiles.example/{z}/{x}/1.png', 'missingPlaceholder'],
  ['https://tiles.example/{z}/{x}/{y}?key={apikey}', 'unknownPlaceholder'],
  ['https://tiles.example/my map/{z}/{x}/{y}', 'invalidAddress'],
  ['https:///{z}/{x}/{y}', 'invalidAddress'],
  ['https://a.tile.OpenStreetMap.org/{z}/{x}/{y}.png', 'forbiddenHost'],
])('finds in %j the problem %s', (urlTemplate, expectedProblem) => {
  expect(findTemplateProblem(urlTemplate)).toBe(expectedProblem);
});
