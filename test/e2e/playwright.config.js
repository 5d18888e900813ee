import { defineConfig } from '@playwright/test';
import { createBaseConfig } from './support/createBaseConfig';

export default defineConfig(createBaseConfig());
