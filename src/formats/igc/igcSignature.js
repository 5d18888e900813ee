import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { runSteps } from '../../utils/runSteps';

const RECORDS_PER_STEP = 250;
const LINE_END_PATTERN = /\r\n|[\r\n]/;

// A signature of 64 bytes fills two G records, which stay within IGC's 76 characters.
const G_RECORD_PATTERN = /.{64}/g;
const SIGNATURE_PATTERN = /^[\dA-F]{128}$/;

// Contest sites add comments and headers. One that redefines the date or a datum would change every fix.
const UNSIGNED_RECORD_PATTERN = /^(G|L|H[OP](?!DTE|DTM|ALG|ALP)|$)/;

function* hashRecords(records) {
  const signedRecords = records.filter((record) => !UNSIGNED_RECORD_PATTERN.test(record));
  const hash = sha256.create();
  for (let index = 0; index < signedRecords.length; index += RECORDS_PER_STEP) {
    const text = `${signedRecords.slice(index, index + RECORDS_PER_STEP).join('\n')}\n`;
    hash.update(new TextEncoder().encode(text));
    yield index / signedRecords.length;
  }
  return hash.digest();
}

/** A generator that returns an IGC text with G records: the Ed25519 signature of its SHA-256 hash. */
export function* signIgcInSteps(text, privateKeyHex) {
  const hash = yield* hashRecords(text.split(LINE_END_PATTERN));
  const signatureHex = bytesToHex(ed25519.sign(hash, hexToBytes(privateKeyHex))).toUpperCase();
  return text + signatureHex.replace(G_RECORD_PATTERN, 'G$&\r\n');
}

/** True if the G records of an IGC text were made for it with the private key of publicKeyHex. */
export function verifyIgcSignature(text, publicKeyHex) {
  const records = text.split(LINE_END_PATTERN);
  const signatureHex = records
    .filter((record) => record.startsWith('G'))
    .map((record) => record.slice(1))
    .join('');
  return (
    SIGNATURE_PATTERN.test(signatureHex) &&
    ed25519.verify(
      hexToBytes(signatureHex),
      runSteps(hashRecords(records)),
      hexToBytes(publicKeyHex),
      { zip215: false },
    )
  );
}
