// Checks the parsers against a corpus. Usage: node test/corpus/runCorpus.js DIRECTORY [FORMAT...]
// DIRECTORY/expected.json lists `{ file, format, expected }` entries. Each file in checkers/ exports
// `acceptsEntry(entry)` and `checkEntry({ ...entry, directory, bytes, text })`, which throws on a mismatch.
const fs = require('node:fs');
const path = require('node:path');
const { listModulePaths, loadModule } = require('../../scripts/engines/loadModules');

async function runCheckers(checkers, directory, entry) {
  const matchingCheckers = checkers.filter((checker) => checker.acceptsEntry(entry));
  if (matchingCheckers.length === 0) {
    throw new Error(`No checker accepts this entry of format ${entry.format}`);
  }
  const bytes = new Uint8Array(fs.readFileSync(path.join(directory, entry.file)));
  const text = new TextDecoder().decode(bytes);
  for (const checker of matchingCheckers) {
    await checker.checkEntry({ ...entry, directory, bytes, text });
  }
}

async function runCorpus([directory, ...formats]) {
  if (!directory) {
    throw new Error('Usage: npm run test:corpus -- DIRECTORY [FORMAT...]');
  }
  const allEntries = JSON.parse(fs.readFileSync(path.join(directory, 'expected.json'), 'utf8'));
  const entries = allEntries.filter(
    ({ format }) => formats.length === 0 || formats.includes(format),
  );
  const checkers = await Promise.all(
    listModulePaths(path.join(__dirname, 'checkers')).map(loadModule),
  );
  let passedCount = 0;
  let failedCount = 0;
  for (const entry of entries) {
    try {
      await runCheckers(checkers, directory, entry);
      passedCount += 1;
      console.log(`PASS ${entry.file}`);
    } catch (error) {
      failedCount += 1;
      console.log(`FAIL ${entry.file}: ${error.message}`);
    }
  }
  console.log(`${passedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 && passedCount > 0 ? 0 : 1;
}

runCorpus(process.argv.slice(2));
