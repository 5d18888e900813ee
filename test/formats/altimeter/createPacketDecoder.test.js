import fc from 'fast-check';
import { createLineAssembler } from '../../../src/formats/altimeter/createLineAssembler';
import { createPacketDecoder } from '../../../src/formats/altimeter/createPacketDecoder';

const encodeText = (text) => new TextEncoder().encode(text);

function decodePressures(text) {
  return createPacketDecoder('text')(encodeText(text)).map((reading) => reading.pressureHpa);
}

test('reads several lines from one packet', () => {
  const text = '$BFV,89875,-110,18.5,64,0*78\r\nBAT 1004\n$POV,E,1.20,P,812.34,T,9.5*25\n';

  expect(decodePressures(text)).toEqual([898.75, 812.34]);
});

test('reads a line only after its line feed', () => {
  expect(decodePressures('$BFV,89875,-110,18.5,64,0*78')).toEqual([]);
});

test('removes an isolated PRS spike', () => {
  const text = 'PRS 14A4C\nPRS 14A4C\nPRS 14B4C\nPRS 14A4C\nPRS 14A4C\n';

  expect(decodePressures(text)).toEqual([845.56, 845.56, 845.56]);
});

test('follows a PRS change that lasts', () => {
  expect(decodePressures('PRS 14A4C\nPRS 14A4C\nPRS 15F90\nPRS 15F90\n')).toEqual([845.56, 900]);
});

test('buffers only 512 characters of a megabyte without a line feed', () => {
  const appendPacket = createLineAssembler();
  const packet = encodeText('x'.repeat(200));

  for (let index = 0; index < 5000; index += 1) {
    appendPacket(packet);
  }

  expect(appendPacket(encodeText('\n'))).toEqual(['x'.repeat(512)]);
});

test.each([
  ['environmentalSensing', 'a zero pressure', [0, 0, 0, 0]],
  ['environmentalSensing', 'a short packet', [0xfb, 0xe6, 0x0c]],
  ['sensBox', 'a short packet', Array(15).fill(1)],
])('%s ignores %s', (encoding, _description, bytes) => {
  expect(createPacketDecoder(encoding)(Uint8Array.from(bytes))).toEqual([]);
});

test.each(['text', 'environmentalSensing', 'sensBox'])('%s never throws on noise', (encoding) => {
  const decodePacket = createPacketDecoder(encoding);

  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 40, size: 'max' }), (bytes) => {
      expect(() => decodePacket(bytes)).not.toThrow();
    }),
    { seed: 1, numRuns: 2000 },
  );
});
