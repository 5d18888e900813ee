const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');
const babel = require('@babel/core');
const { bundleModule } = require('./bundleModule');

const RESULT_PREFIX = 'RESULT:';
const HERMES_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMES_PATH = path.join(
  path.dirname(require.resolve('hermes-engine-cli/package.json')),
  HERMES_DIRECTORIES[process.platform],
  'hermes',
);

/** Resolves packages as Metro does. Without Babel, this VM captures a loop's `let` like `var`. */
async function compileForHermes(entryCode) {
  const bundle = await bundleModule(`import './scripts/engines/hermesGlobals';${entryCode}`, {
    format: 'iife',
    target: 'es2020',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    // A benchmark's peer imports it; the import throws unless the workload defines `require`.
    external: ['node:fs'],
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  const presetOptions = { enableBabelRuntime: false, disableImportExportTransform: true };
  const { code } = await babel.transformAsync(bundle, {
    filename: 'bundle.js',
    configFile: false,
    compact: false,
    presets: [[require('@react-native/babel-preset'), { ...presetOptions, dev: false }]],
  });
  return code;
}

/** Packages stay outside the bundle and resolve from modulePath, as they would for their users. */
function compileForNode(entryCode, modulePath) {
  return bundleModule(entryCode, {
    platform: 'node',
    packages: 'external',
    banner: {
      js: `require = require('node:module').createRequire(${JSON.stringify(modulePath)});`,
    },
  });
}

const ENGINES = {
  hermes: {
    compileScript: compileForHermes,
    command: HERMES_PATH,
    // As on a phone, promise callbacks run before the next task.
    flags: ['-O', '-w', '-Xmicrotask-queue'],
  },
  jitless: {
    compileScript: compileForNode,
    command: process.execPath,
    flags: ['--jitless', '--expose-gc'],
  },
  node: { compileScript: compileForNode, command: process.execPath, flags: ['--expose-gc'] },
};

/** Returns an expression for value, because Hermes cannot read files. */
function serializeInput(value) {
  if (value instanceof Uint8Array) {
    const literal = JSON.stringify(Buffer.from(value).toString('latin1'));
    return `Uint8Array.from(${literal}, function (character) { return character.charCodeAt(0); })`;
  }
  // A string literal compiles much faster than a large object literal.
  return `JSON.parse(${JSON.stringify(JSON.stringify(value))})`;
}

async function executeScript({ command, flags }, script) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'ridgewing-'));
  try {
    const scriptPath = path.join(directory, 'script.js');
    await fs.writeFile(scriptPath, script);
    return await promisify(execFile)(command, [...flags, scriptPath], { maxBuffer: Infinity });
  } finally {
    await fs.rm(directory, { recursive: true });
  }
}

/**
 * Calls the export exportName of the ES module at modulePath in a new process, and resolves with
 * its result. `engine` is 'hermes', 'jitless' or 'node'. Each field of `input` is a JSON value or a
 * Uint8Array; the result passes through JSON.
 */
async function runOnEngine({ engine, modulePath, exportName, input = {} }) {
  const entryCode = `
    import { ${exportName} as runExport } from ${JSON.stringify(modulePath)};
    Promise.resolve(globalThis.engineInput)
      .then(runExport)
      .then((value) => ({ value }), (error) => ({ error: String(error.stack ?? error) }))
      .then((outcome) => console.log('${RESULT_PREFIX}' + JSON.stringify(outcome)));`;
  const fields = Object.entries(input).map(
    ([name, value]) => `${JSON.stringify(name)}: ${serializeInput(value)}`,
  );
  const code = await ENGINES[engine].compileScript(entryCode, modulePath);
  const script = `globalThis.engineInput = { ${fields.join(', ')} };\n${code}`;
  const { stdout } = await executeScript(ENGINES[engine], script);

  const resultLine = stdout.split('\n').find((line) => line.startsWith(RESULT_PREFIX));
  if (!resultLine) {
    throw new Error(`${exportName} of ${modulePath} never settled on ${engine}\n${stdout}`);
  }
  const { value, error } = JSON.parse(resultLine.slice(RESULT_PREFIX.length));
  if (error) {
    throw new Error(`${exportName} of ${modulePath} failed on ${engine}: ${error}`);
  }
  return value;
}

/** Evaluates the modules on Hermes and rejects if one of them throws. */
async function loadOnHermes(modulePaths) {
  // Unlike a bare import, require() keeps the bundler from dropping unused code.
  const entryCode = modulePaths
    .map((modulePath) => `require(${JSON.stringify(modulePath)});`)
    .join('');
  await executeScript(ENGINES.hermes, await compileForHermes(entryCode));
}

module.exports = { loadOnHermes, runOnEngine };
