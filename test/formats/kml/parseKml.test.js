import { parseKml } from '../../../src/formats/kml/parseKml';
import { wrapKml } from '../../fixtures/geoFiles';
import { readCaseText } from '../../support/files';

const POINT = '<Point><coordinates>10,46</coordinates></Point>';

const parsePlacemark = (content) => parseKml(wrapKml(`<Placemark>${content}</Placemark>`));

function parseLine(coordinates, altitudeMode = '') {
  const line = `<altitudeMode>${altitudeMode}</altitudeMode><coordinates>${coordinates}</coordinates>`;
  return parsePlacemark(`<LineString>${line}</LineString>`).routes[0].points;
}

test('names a point without coordinates', () => {
  expect(parsePlacemark('<name>Launch</name><Point/>').skippedNames).toEqual(['Launch']);
});

test('reads tuples with spaces after their commas', () => {
  expect(parseKml(readCaseText('spaces-in-tuples.kml')).routes).toMatchObject([
    {
      name: 'Leg',
      points: [
        { lat: 46.1, lon: 10.1, altM: 900 },
        { lat: 46.2, lon: 10.25, altM: 1500 },
        { lat: 46.3, lon: 10.4, altM: 700 },
      ],
    },
  ]);
});

test.each([
  '10.1,46.1 10.2,46.2',
  '+010.1 , +46.1\t1.02e1,46.2,0',
  '10.1,46.1,\r\n  10.2,46.2,',
  '10.1,46.1\n<!-- battery 89% -->\n10.2,46.2',
])('reads two vertices from %j', (coordinates) => {
  expect(parseLine(coordinates)).toMatchObject([
    { lat: 46.1, lon: 10.1 },
    { lat: 46.2, lon: 10.2 },
  ]);
});

test.each([
  ['clampToGround', '0', null],
  ['absolute', '0', 0],
  ['relativeToGround', '50', null],
])('in mode %s reads the altitude %s as %s', (altitudeMode, altitude, expected) => {
  expect(parseLine(`10,46,${altitude}`, altitudeMode)[0].altM).toBe(expected);
});

test('keeps the document order of placemarks inside and outside folders', () => {
  const buildPlacemark = (name) => `<Placemark><name>${name}</name>${POINT}</Placemark>`;
  const text = wrapKml(
    `${buildPlacemark('A')}<Folder>${buildPlacemark('B')}</Folder>${buildPlacemark('C')}`,
  );

  expect(parseKml(text).waypoints.map(({ name }) => name)).toEqual(['A', 'B', 'C']);
});

test('ignores the outline of a polygon', () => {
  const ring = '<LinearRing><coordinates>1,1 2,2 1,2</coordinates></LinearRing>';

  expect(
    parsePlacemark(`<Polygon><outerBoundaryIs>${ring}</outerBoundaryIs></Polygon>`).routes,
  ).toEqual([]);
});

test('keeps times aligned after an empty gx:coord', () => {
  const times = '<when>2024-07-01T12:00:00Z</when><when>2024-07-01T12:00:05Z</when>';

  const { tracks } = parsePlacemark(
    `<gx:Track>${times}<gx:coord/><gx:coord>10 46 900</gx:coord></gx:Track>`,
  );

  expect(tracks[0].points).toEqual([
    { t: Date.UTC(2024, 6, 1, 12, 0, 5), lat: 46, lon: 10, gpsAltM: 900 },
  ]);
});

test('converts an HTML description to text and photo links', () => {
  const html = '<p>Wind &lt; 20 &amp; <b>dry</b></p>Cables<br/><img src="files/a.jpg">';

  const { waypoints } = parsePlacemark(`<description><![CDATA[${html}]]></description>${POINT}`);

  expect(waypoints[0]).toMatchObject({
    description: 'Wind < 20 & dry\nCables',
    links: ['files/a.jpg'],
  });
});

test.each(['10,1,46,1', '46,100', 'east,north'])('rejects the tuple %s and quotes it', (value) => {
  expect(() => parseLine(value)).toThrow(
    expect.objectContaining({ code: 'invalidPosition', values: { value } }),
  );
});

test('drops the file extension from the name of a document', () => {
  expect(parseKml(wrapKml('<name>Landing fields.kmz</name>')).name).toBe('Landing fields');
});
