const fs = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');
const vm = require('node:vm');
const { bundleModule } = require('./bundleModule');

/** Returns the paths of the JavaScript files in directory, sorted. */
function listModulePaths(directory, options) {
  return fs
    .readdirSync(directory, options)
    .filter((fileName) => fileName.endsWith('.js'))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

/** Imports an ES module. Node cannot do it alone, because the app's imports have no extensions. */
async function loadModule(modulePath) {
  const code = await bundleModule(`export * from ${JSON.stringify(modulePath)};`, {
    platform: 'node',
    packages: 'external',
  });
  const loadedModule = { exports: {} };
  const evaluateModule = vm.compileFunction(code, ['module', 'require'], { filename: modulePath });
  evaluateModule(loadedModule, createRequire(modulePath));
  return loadedModule.exports;
}

module.exports = { listModulePaths, loadModule };
