/** Fails if an exported phone bundle contains a module from frontend/dev. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'frontend/dist';

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');

for (const platform of ['ios', 'android'] as const) {
  const { sources } = readJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  if (!sources.some((source) => source.endsWith('frontend/index.ts'))) {
    throw new Error(`The ${platform} source map does not list the entry point frontend/index.ts`);
  }
  const devModules = sources.filter((source) => source.includes('frontend/dev/'));
  if (devModules.length > 0) throw new Error(`The ${platform} bundle contains dev modules: ${devModules.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from frontend/dev`);
}
