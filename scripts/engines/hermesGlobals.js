// Gives the standalone VM the globals that the app has on a phone, and no others.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

function defineMissing(target, name, value) {
  if (!(name in target)) {
    Object.defineProperty(target, name, { value, writable: true, configurable: true });
  }
}

// Installed by React Native and Expo.
const { print } = globalThis;
['global', 'window', 'self'].forEach((name) => defineMissing(globalThis, name, globalThis));
defineMissing(globalThis, 'console', { log: print, warn: print, error: print });
defineMissing(globalThis, 'TextDecoder', TextDecoder);

// Built into the phone's Hermes, but newer than this VM.
const BASE64_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

function getElementAt(index) {
  return this[index < 0 ? this.length + index : index];
}

function decodeBase64(text) {
  const characters = [];
  let bits = 0;
  let bitCount = 0;
  for (let index = 0; index < text.length && text[index] !== '='; index += 1) {
    bits = (bits << 6) | BASE64_ALPHABET.indexOf(text[index]);
    bitCount += 6;
    if (bitCount >= 8) {
      bitCount -= 8;
      characters.push(String.fromCharCode((bits >> bitCount) & 0xff));
    }
  }
  return characters.join('');
}

class TextEncoder {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

[Array, String, Object.getPrototypeOf(Uint8Array)].forEach(({ prototype }) =>
  defineMissing(prototype, 'at', getElementAt),
);
defineMissing(globalThis, 'atob', decodeBase64);
defineMissing(globalThis, 'TextEncoder', TextEncoder);
