import { createPreflightArea } from '../../src/domain/preflight/preflightArea';
import { createPacketDecoder } from '../../src/formats/altimeter/createPacketDecoder';
import { parseElevationEntry, parseQnhEntry } from '../../src/formats/altimeter/qnhEntry';
import {
  ENVIRONMENTAL_SENSING_PACKET,
  SENSBOX_PACKET,
  SENTENCE_SAMPLES,
} from '../../test/fixtures/altimeterSentences';

export function runCheck() {
  const decodeText = createPacketDecoder('text');
  const text = SENTENCE_SAMPLES.map(([line]) => `${line}\r\n`.repeat(3)).join('');
  const invalidUtf8 = [0xff, 0xc3, 0x00, 0xe2, 0x0a];
  const bytes = [...invalidUtf8, ...Array.from(text, (character) => character.charCodeAt(0))];
  return {
    textReadings: bytes.flatMap((byte) => decodeText(Uint8Array.of(byte))),
    environmentalSensing: createPacketDecoder('environmentalSensing')(ENVIRONMENTAL_SENSING_PACKET),
    sensBox: createPacketDecoder('sensBox')(SENSBOX_PACKET),
    qnhEntries: ['1\u00A0028,6', '29.92', 'x'].map(parseQnhEntry),
    elevationEntry: parseElevationEntry('−1,300', { unitSystem: 'imperial', pressureHpa: 1060 }),
    area: createPreflightArea([
      { lat: 47.305, lon: 11.377 },
      { lat: 47.4, lon: 11.6 },
    ]),
  };
}
