import { spawnSync } from 'node:child_process';
import { createHash, createPublicKey, verify } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildFlightIgc } from '../../../src/formats/igc/buildIgc';
import { signIgcInSteps, verifyIgcSignature } from '../../../src/formats/igc/igcSignature';
import { runSteps } from '../../../src/utils/runSteps';
import { createFilePoints } from '../../support/flightTracks';
import { createIgcKeys } from '../../support/igcKeys';

const { credentials, publicKeyHex } = createIgcKeys();
const FIX_RECORD = 'B1130004718300N01122620EA0000001900';

let unsignedText;
let signedText;

beforeAll(async () => {
  unsignedText = await buildFlightIgc({ pilotName: 'Jürg' }, createFilePoints({ count: 600 }));
  signedText = runSteps(signIgcInSteps(unsignedText, credentials.privateKeyHex));
});

test("Node's Ed25519 verifies the G records over the SHA-256 of the records", () => {
  const hash = createHash('sha256').update(unsignedText.replaceAll('\r\n', '\n')).digest();
  const signatureHex = signedText.slice(unsignedText.length).replace(/G|\r\n/g, '');
  const x = Buffer.from(publicKeyHex, 'hex').toString('base64url');
  const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });

  expect(verify(null, hash, publicKey, Buffer.from(signatureHex, 'hex'))).toBe(true);
});

test.each([
  ['no change', (text) => text],
  ['LF line ends', (text) => text.replaceAll('\r\n', '\n')],
  ['no final line end', (text) => text.trimEnd()],
  ['an added L record', (text) => `${text}LXCONTEST uploaded\r\n`],
  ['added HO and HP headers', (text) => text.replace('HFDTM', 'HOSITSite:A\r\nHPCCL:B\r\nHFDTM')],
])('passes with %s', (_, changeText) => {
  expect(verifyIgcSignature(changeText(signedText), publicKeyHex)).toBe(true);
});

test.each([
  ['a changed altitude', (text) => text.replace('A0000002900', 'A0000002901')],
  ['a deleted fix', (text) => text.replace(/^B.*\r\n/m, '')],
  ['swapped fixes', (text) => text.replace(/^(B.*\r\n)(B.*\r\n)/m, '$2$1')],
  ['a fix after the signature', (text) => text + FIX_RECORD],
  ['a fix behind a comment', (text) => `${text}L\r${FIX_RECORD}`],
  ['another pilot', (text) => text.replace('Jürg', 'Jörg')],
  ['another date in an HO header', (text) => text.replace('HFDTE', 'HODTE010126\r\nHFDTE')],
  ['no signature', (text) => text.replace(/^G.*\r\n/gm, '')],
  ['half a signature', (text) => text.replace(/^G.*\r\n/m, '')],
  ['a signature of Fs', (text) => text.replace(/^G.*/gm, `G${'F'.repeat(64)}`)],
])('fails with %s', (_, changeText) => {
  expect(verifyIgcSignature(changeText(signedText), publicKeyHex)).toBe(false);
});

test('fails with another key', () => {
  expect(verifyIgcSignature(signedText, createIgcKeys().publicKeyHex)).toBe(false);
});

test.each([
  ['PASSED', 0, (text) => text],
  ['FAILED', 1, (text) => text.replace('B1128', 'B1127')],
])('the validator prints %s and exits with %d', (verdict, status, changeText) => {
  const directory = mkdtempSync(join(tmpdir(), 'ridgewing-'));
  const filePath = join(directory, 'flight.igc');
  writeFileSync(filePath, changeText(signedText));

  const result = spawnSync(process.execPath, ['scripts/validateIgc.js', filePath], {
    encoding: 'utf8',
    env: { ...process.env, IGC_PUBLIC_KEY: publicKeyHex },
  });
  rmSync(directory, { recursive: true });

  expect(result).toMatchObject({ status, stdout: `${verdict}\n` });
});
