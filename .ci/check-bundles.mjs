// @ts-check
// Exports the production entry as Hermes bytecode, checks its sources and prints its size.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, runExpoCommand } from './expo-cli.mjs';

const MAX_SIZE_BYTES = 6_700_000;
const EXCLUDED_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;
// The Hermes compiler has no Linux Arm binary, so there the script measures minified JavaScript.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const outputDirectory = createTemporaryDirectory();

/** @param {string} relativePath */
function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

/** @param {string[]} relativePaths */
function sumFileSizes(relativePaths) {
  return [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(outputDirectory, relativePath)).size)
    .reduce((total, size) => total + size, 0);
}

/** @param {number} byteCount */
function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** @param {string} bundlePath */
function checkSources(bundlePath) {
  /** @type {string[]} */
  const sources = readJson(`${bundlePath}.map`).sources;
  // Fails if the path format changes, which would make the pattern match nothing.
  assert.ok(sources.includes('/src/App.tsx'), `${bundlePath}.map does not list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source)),
    [],
  );
}

const formatFlags = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
runExpoCommand([
  'expo',
  'export',
  '--source-maps',
  '--output-dir',
  outputDirectory,
  ...formatFlags,
]);

for (const platform of ['ios', 'android']) {
  /** @type {{ bundle: string, assets: { path: string }[] }} */
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  assert.equal(path.extname(bundle), HAS_HERMES_COMPILER ? '.hbc' : '.js');
  checkSources(bundle);

  const bundleSize = sumFileSizes([bundle]);
  const assetSize = sumFileSizes(assets.map((asset) => asset.path));
  const totalSize = bundleSize + assetSize;
  console.log(
    `${platform}: ${formatMegabytes(bundleSize)} ${path.extname(bundle)} bundle + ${formatMegabytes(assetSize)} assets` +
      ` = ${formatMegabytes(totalSize)} (limit ${formatMegabytes(MAX_SIZE_BYTES)})`,
  );
  if (totalSize > MAX_SIZE_BYTES) process.exitCode = 1;
}
