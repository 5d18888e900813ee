// Checks the phone build without a phone. Usage: node scripts/checkNative.js [GROUP[:CHECK]...]
// Each file in nativeChecks/ is a group: a list of `{ name, runCheck }`, where runCheck throws.
const path = require('node:path');
const { listModulePaths } = require('./engines/loadModules');

function listChecks() {
  return listModulePaths(path.join(__dirname, 'nativeChecks')).flatMap((modulePath) => {
    const group = path.basename(modulePath, '.js');
    return require(modulePath).map(({ name, runCheck }) => ({
      group,
      id: `${group}:${name}`,
      runCheck,
    }));
  });
}

function selectChecks(checks, selectors) {
  if (selectors.length === 0) {
    return checks;
  }
  return selectors.flatMap((selector) => {
    const matches = checks.filter(({ group, id }) => selector === group || selector === id);
    if (matches.length === 0) {
      throw new Error(
        `Unknown check ${selector}; expected one of ${checks.map(({ id }) => id).join(', ')}`,
      );
    }
    return matches;
  });
}

async function runChecks(selectors) {
  const checks = selectChecks(listChecks(), selectors);
  let failedCount = 0;
  for (const { id, runCheck } of checks) {
    try {
      await runCheck();
      console.log(`PASS ${id}`);
    } catch (error) {
      failedCount += 1;
      console.log(`FAIL ${id}\n${error.message}`);
    }
  }
  console.log(`${checks.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

runChecks(process.argv.slice(2));
