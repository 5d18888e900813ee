const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { runPackageCommand } = require('../runPackageCommand');

const HERMES_BYTECODE_SIGNATURE = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(bench|dev|scripts|test)\/|\/node_modules\/(maplibre-gl|react-native-web|sql\.js)\//;

function checkOutput(outputDirectory, platform) {
  const readFile = (relativePath) => fs.readFileSync(path.join(outputDirectory, relativePath));
  const bundlePath = JSON.parse(readFile('metadata.json')).fileMetadata[platform].bundle;
  const signature = readFile(bundlePath).toString('hex', 0, 8);
  assert.equal(signature, HERMES_BYTECODE_SIGNATURE, `${bundlePath} is not Hermes bytecode`);

  const { sources } = JSON.parse(readFile(`${bundlePath}.map`));
  assert.ok(sources.includes('/index.js'), `The source map of ${bundlePath} lacks /index.js`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, []);
}

function checkBundle(platform) {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ridgewing-'));
  try {
    runPackageCommand('expo', [
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    checkOutput(outputDirectory, platform);
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
}

module.exports = ['ios', 'android'].map((platform) => ({
  name: platform,
  runCheck: () => checkBundle(platform),
}));
