import { defineConfig } from '@playwright/test';
import { createBaseConfig } from './support/createBaseConfig';

export default defineConfig(createBaseConfig(), {
  // Without a GPU, drawing takes a quarter of the CPU time of a test at full resolution.
  use: { deviceScaleFactor: 0.5 },
});
