import { defineConfig } from '@playwright/test';
import { createBaseConfig } from '../support/baseConfig';

export default defineConfig(createBaseConfig({ hasSampleData: true }), {
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});
