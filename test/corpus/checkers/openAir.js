import assert from 'node:assert/strict';
import { parseAltitudeLimit } from '../../../src/domain/airspace/altitudeLimits';
import { isOpenAir } from '../../../src/formats/openair/isOpenAir';
import { parseOpenAir } from '../../../src/formats/openair/parseOpenAir';
import { calculateAreaKm2, isInPolygon } from '../../support/polygons';
import { assertClose } from '../assertions';

const DEFAULT_AREA_TOLERANCE = 0.02;
const TEXT_FIELDS = {
  class: 'cls',
  type: 'type',
  floor: 'floor',
  ceiling: 'ceiling',
  frequency: 'frequency',
  station: 'station',
  line: 'lineNumber',
};

export function acceptsEntry({ format }) {
  return format === 'openair';
}

function assertLimit(label, text, expected) {
  const limit = parseAltitudeLimit(text);
  assert.notEqual(limit, null, `${label} "${text}" is unreadable`);
  if (expected) {
    assert.equal(limit.reference, expected.reference, `${label} reference`);
    assertClose(label, limit.altitudeM, expected.altitudeM, 0.1);
  }
}

function assertAirspace(airspace, expected) {
  const { name, areaKm2, areaTolerance = DEFAULT_AREA_TOLERANCE } = expected;
  assert.ok(airspace, `${name} is missing`);
  for (const [expectedField, field] of Object.entries(TEXT_FIELDS)) {
    if (expectedField in expected) {
      assert.equal(airspace[field], expected[expectedField]);
    }
  }
  assertLimit(`${name} floor`, airspace.floor, expected.floorValue);
  assertLimit(`${name} ceiling`, airspace.ceiling, expected.ceilingValue);
  if (areaKm2 !== undefined) {
    assertClose(
      `${name} area`,
      calculateAreaKm2(airspace.polygon),
      areaKm2,
      areaKm2 * areaTolerance,
    );
    assert.ok(isInPolygon(airspace.polygon, expected.insidePoint), `${name} lacks insidePoint`);
    assert.ok(
      !isInPolygon(airspace.polygon, expected.outsidePoint),
      `${name} contains outsidePoint`,
    );
  }
}

function countByClass(airspaces) {
  const counts = {};
  for (const { cls } of airspaces) {
    counts[cls] = (counts[cls] ?? 0) + 1;
  }
  return counts;
}

export function checkEntry({ expected, text }) {
  assert.ok(isOpenAir(text), 'The format is not detected');
  const { airspaces, omittedAirspaces, skippedLineCount } = parseOpenAir(text);
  assert.equal(airspaces.length, expected.airspaceCount);
  if ('skippedLineCount' in expected) {
    assert.equal(skippedLineCount, expected.skippedLineCount);
  }
  if ('classCounts' in expected) {
    const incompleteHeaders = airspaces.filter(
      ({ name, floor, ceiling }) => !name || !floor || !ceiling,
    );
    assert.deepEqual(countByClass(airspaces), expected.classCounts);
    assert.equal(
      omittedAirspaces.length,
      expected.noGeometryBlockCount + expected.degenerateBlockCount,
    );
    assert.equal(incompleteHeaders.length, expected.incompleteHeaderCount);
  }

  const isLegacyEncoding = expected.encoding?.startsWith('windows');
  const normalizeName = (name) => (isLegacyEncoding ? name.replace(/[^ -~]/g, '') : name);
  for (const expectedAirspace of expected.airspaces) {
    const matches = airspaces.filter(
      ({ name }) => normalizeName(name) === normalizeName(expectedAirspace.name),
    );
    assertAirspace(matches[expectedAirspace.nameOccurrenceIndex ?? 0], expectedAirspace);
  }
}
