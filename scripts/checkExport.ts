// Checks the production export in dist/: its size, and that it holds no development code.
import assert from 'node:assert';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_EXPORT_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e)\/|\.test\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}

function readJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readJson('metadata.json') as ExportMetadata;

for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const byteCount = [...new Set([bundle, ...assets.map((asset) => asset.path)])]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((sum, size) => sum + size);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB`);
  assert(
    byteCount <= MAX_EXPORT_BYTES,
    `The ${platform} export has ${byteCount} bytes; the maximum is ${MAX_EXPORT_BYTES}.`,
  );

  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
  assert(
    sources.includes('/src/app/App.tsx'),
    `The ${platform} source map does not list /src/app/App.tsx.`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  assert(
    developmentSources.length === 0,
    `The ${platform} export contains ${developmentSources.join(', ')}.`,
  );
}
