/** Fails if the committed API client differs from the one that backend/openapi.json generates. */
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CLIENT_DIRECTORY = 'frontend/src/api/generated';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kinspoon-client-'));
execFileSync('npx', ['openapi-ts', '--output', outputDirectory], { cwd: 'frontend' });
const comparison = spawnSync('git', ['diff', '--no-index', '--stat', CLIENT_DIRECTORY, outputDirectory], {
  stdio: 'inherit',
});
rmSync(outputDirectory, { recursive: true });

if (comparison.status !== 0) {
  console.error(`${CLIENT_DIRECTORY} is out of date. Run "npm run generate:api".`);
  process.exitCode = 1;
}
