import { defineConfig } from '@playwright/test';
import { createBaseConfig } from './e2e/support/baseConfig';

export default defineConfig(createBaseConfig({ hasSampleData: false }), {
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
});
