import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { buildFlightFilter } from '../../src/database/flightFilter';
import { calculateSeal, deriveSealKey, verifySealInSteps } from '../../src/domain/track/trackSeal';
import { signIgcInSteps, verifyIgcSignature } from '../../src/formats/igc/igcSignature';
import { runSteps } from '../../src/utils/runSteps';
import { createFilePoints } from '../../test/support/flightTracks';

export function runCheck() {
  // The standalone VM has no secure random numbers, and this key signs nothing real.
  const privateKey = Uint8Array.from({ length: 32 }, () => Math.random() * 256);
  const sealKey = deriveSealKey(bytesToHex(privateKey), 'flight');
  const points = createFilePoints();
  const text = runSteps(signIgcInSteps('HFPLTPILOTINCHARGE:Анна\r\n', bytesToHex(privateKey)));
  return {
    isSealValid: runSteps(verifySealInSteps(calculateSeal(sealKey, points), sealKey, points)),
    isSignatureValid: verifyIgcSignature(text, bytesToHex(ed25519.getPublicKey(privateKey))),
    filter: buildFlightFilter({ text: 'Kössen слёт' }),
  };
}
