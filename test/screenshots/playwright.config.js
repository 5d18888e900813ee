import { defineConfig } from '@playwright/test';
import { DEVICES } from '../../dev/devices';
import { LANGUAGES } from '../../src/i18n/translator';
import { createBaseConfig } from '../e2e/support/createBaseConfig';

// Android's largest text size.
const LARGEST_FONT_SCALE = 2;

// A test with its own viewport runs once for each language.
const FIXED_SIZE_TAG = /@fixed-size/;

const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE ?? 1);

export default defineConfig({
  ...createBaseConfig(),
  // Without a GPU, one picture of a tablet's map can take 10 s.
  timeout: 300_000,
  projects: [
    ...Object.entries(DEVICES).flatMap(([deviceName, device]) =>
      LANGUAGES.map((language) => ({
        name: `${deviceName}-${language}`,
        grepInvert: deviceName === 'phone' ? [] : FIXED_SIZE_TAG,
        use: { ...device, language, deviceScaleFactor },
      })),
    ),
    // Russian texts are the longer ones.
    {
      name: 'large-text-ru',
      grepInvert: FIXED_SIZE_TAG,
      use: { ...DEVICES.phone, language: 'ru', deviceScaleFactor, fontScale: LARGEST_FONT_SCALE },
    },
  ],
});
