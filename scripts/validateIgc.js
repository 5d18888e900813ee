// Prints PASSED if Ridgewing signed FILE and nothing signed has changed, and FAILED otherwise.
// Usage: npm run validate:igc -- FILE [PUBLIC_KEY]
const fs = require('node:fs');
const path = require('node:path');
const { loadModule } = require('./engines/loadModules');

const PUBLIC_KEY_PATH = path.join(__dirname, '../igc-public-key.txt');
const PUBLIC_KEY_PATTERN = /^[\da-f]{64}$/i;

function readPublicKey(argument) {
  const readKeyFile = () =>
    fs.existsSync(PUBLIC_KEY_PATH) ? fs.readFileSync(PUBLIC_KEY_PATH, 'utf8') : '';
  const publicKeyHex = (argument || process.env.IGC_PUBLIC_KEY || readKeyFile()).trim();
  if (!PUBLIC_KEY_PATTERN.test(publicKeyHex)) {
    throw new Error(
      'No public key of 64 hexadecimal digits in the arguments, IGC_PUBLIC_KEY or igc-public-key.txt',
    );
  }
  return publicKeyHex;
}

async function validateFile([filePath, publicKeyArgument]) {
  if (!filePath) {
    throw new Error('Usage: npm run validate:igc -- FILE [PUBLIC_KEY]');
  }
  const publicKeyHex = readPublicKey(publicKeyArgument);
  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  const bytes = fs.readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath));
  const { verifyIgcSignature } = await loadModule(
    path.join(__dirname, '../src/formats/igc/igcSignature.js'),
  );
  return verifyIgcSignature(new TextDecoder().decode(bytes), publicKeyHex);
}

validateFile(process.argv.slice(2))
  .catch((error) => {
    console.error(error.message);
    return false;
  })
  .then((isValid) => {
    console.log(isValid ? 'PASSED' : 'FAILED');
    process.exitCode = isValid ? 0 : 1;
  });
