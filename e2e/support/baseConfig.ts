import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { LaunchOptions, PlaywrightTestConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  PHONE_VIEWPORT,
  ROOT_DIRECTORY,
  usesRunningServers,
} from './environment';

export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
};

function buildDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = 'kinspoon_e2e';
  return url.toString();
}

function listServers(hasSampleData: boolean): PlaywrightTestConfig['webServer'] {
  return [
    {
      command: `poetry run python -m dev.serve --host 127.0.0.1 --port ${API_PORT} --reset ${hasSampleData ? '' : '--no-sample-data'}`,
      cwd: path.join(ROOT_DIRECTORY, 'backend'),
      env: { DATABASE_URL: buildDatabaseUrl() },
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      command: `npx expo export --platform web && npx expo serve --port ${APP_PORT}`,
      cwd: path.join(ROOT_DIRECTORY, 'frontend/dev'),
      env: { EXPO_PUBLIC_API_PORT: String(API_PORT) },
      url: APP_URL,
      timeout: 600_000,
    },
  ];
}

export function createBaseConfig({ hasSampleData }: { hasSampleData: boolean }): PlaywrightTestConfig {
  return {
    timeout: 120_000,
    expect: { timeout: 20_000 },
    workers: 2,
    reporter: 'list',
    outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
    webServer: usesRunningServers ? undefined : listServers(hasSampleData),
    use: {
      baseURL: APP_URL,
      viewport: PHONE_VIEWPORT,
      contextOptions: { reducedMotion: 'reduce' },
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions,
    },
  };
}
