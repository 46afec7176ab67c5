/** Checks the exported production bundles for tooling code and against their size budgets. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BUNDLE_BYTES = 6_500_000;
const MAX_FONT_BYTES = 2_500_000;
const TOOLING_SOURCE = /^\/(dev|test|e2e|bench)\//;

const [outputDirectory] = process.argv.slice(2);
const readJson = (path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
const getSizeBytes = (path) => statSync(join(outputDirectory, path)).size;

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const bundleBytes = getSizeBytes(bundle);
  const fontBytes = assets
    .filter(({ ext }) => ext === 'ttf')
    .reduce((sum, { path }) => sum + getSizeBytes(path), 0);
  console.log(`${platform}: ${bundleBytes} bytes of code, ${fontBytes} bytes of fonts`);

  assert.ok(sources.includes('/app/App.tsx'), `The sources of ${bundle} must include /app/App.tsx`);
  assert.deepEqual(
    sources.filter((path) => TOOLING_SOURCE.test(path)),
    [],
  );
  assert.ok(bundleBytes <= MAX_BUNDLE_BYTES, `bundleBytes must be at most ${MAX_BUNDLE_BYTES}`);
  assert.ok(fontBytes <= MAX_FONT_BYTES, `fontBytes must be at most ${MAX_FONT_BYTES}`);
}
