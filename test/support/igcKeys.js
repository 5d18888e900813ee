import { generateKeyPairSync } from 'node:crypto';

/** Returns new `credentials` for `platform.igcSigning`, and their publicKeyHex. */
export function createIgcKeys() {
  const { d, x } = generateKeyPairSync('ed25519').privateKey.export({ format: 'jwk' });
  const convertToHex = (text) => Buffer.from(text, 'base64url').toString('hex');
  return {
    credentials: { privateKeyHex: convertToHex(d), manufacturerCode: 'XRW' },
    publicKeyHex: convertToHex(x),
  };
}
