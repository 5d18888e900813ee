const path = require('node:path');
const esbuild = require('esbuild');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Bundles entryCode, whose relative imports start at the repository root, into one script. */
async function bundleModule(entryCode, options) {
  const { outputFiles } = await esbuild.build({
    stdin: { contents: entryCode, resolveDir: ROOT_DIRECTORY },
    bundle: true,
    write: false,
    logLevel: 'silent',
    tsconfigRaw: {},
    ...options,
  });
  return outputFiles[0].text;
}

module.exports = { ROOT_DIRECTORY, bundleModule };
