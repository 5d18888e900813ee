// Prints a new key pair for signing IGC files, and stores nothing. Usage: npm run create:igc-key
const { generateKeyPairSync } = require('node:crypto');

const { d, x } = generateKeyPairSync('ed25519').privateKey.export({ format: 'jwk' });
const convertToHex = (text) => Buffer.from(text, 'base64url').toString('hex');

console.log(`EXPO_PUBLIC_IGC_PRIVATE_KEY=${convertToHex(d)}`);
console.log(`IGC_PUBLIC_KEY=${convertToHex(x)}`);
