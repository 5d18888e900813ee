const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('../engines/bundleModule');
const { listModulePaths } = require('../engines/loadModules');
const { loadOnHermes, runOnEngine } = require('../engines/runOnEngine');

const PURE_DIRECTORIES = ['src/formats', 'src/domain'];
const CHECK_DIRECTORY = path.join(ROOT_DIRECTORY, 'scripts/hermesChecks');
const FIXTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'test/fixtures/cases');

function loadPureModules() {
  return loadOnHermes(
    PURE_DIRECTORIES.flatMap((directory) =>
      listModulePaths(path.join(ROOT_DIRECTORY, directory), { recursive: true }),
    ),
  );
}

function readFixtures() {
  return Object.fromEntries(
    fs
      .readdirSync(FIXTURE_DIRECTORY)
      .map((fileName) => [fileName, fs.readFileSync(path.join(FIXTURE_DIRECTORY, fileName))]),
  );
}

/** The engines' trigonometric functions can differ in the last bits. */
function roundNumbers(result) {
  return JSON.parse(JSON.stringify(result), (_, value) =>
    typeof value === 'number' && !Number.isInteger(value) ? Number(value.toPrecision(12)) : value,
  );
}

async function compareWithNode(modulePath) {
  const call = { modulePath, exportName: 'runCheck', input: readFixtures() };
  const expected = await runOnEngine({ engine: 'node', ...call });
  assert.notEqual(expected, undefined, `runCheck of ${modulePath} returns nothing to compare`);
  const actual = await runOnEngine({ engine: 'hermes', ...call });
  assert.deepEqual(roundNumbers(actual), roundNumbers(expected));
}

/** Each file in hermesChecks/ exports `runCheck(fixtureBytesByName)`, which returns JSON values. */
module.exports = [
  { name: 'modules', runCheck: loadPureModules },
  ...listModulePaths(CHECK_DIRECTORY).map((modulePath) => ({
    name: path.basename(modulePath, '.js'),
    runCheck: () => compareWithNode(modulePath),
  })),
];
