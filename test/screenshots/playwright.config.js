import { defineConfig } from '@playwright/test';
import { DEVICES } from '../../dev/devices';
import { LANGUAGES } from '../../src/i18n/translator';
import { createBaseConfig } from '../e2e/support/createBaseConfig';

// Android's largest text size.
const LARGEST_FONT_SCALE = 2;

const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE ?? 1);

export default defineConfig({
  ...createBaseConfig(),
  projects: [
    ...Object.entries(DEVICES).flatMap(([deviceName, device]) =>
      LANGUAGES.map((language) => ({
        name: `${deviceName}-${language}`,
        use: { ...device, language, deviceScaleFactor },
      })),
    ),
    // Russian texts are the longer ones.
    {
      name: 'large-text-ru',
      use: { ...DEVICES.phone, language: 'ru', deviceScaleFactor, fontScale: LARGEST_FONT_SCALE },
    },
  ],
});
