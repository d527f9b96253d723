// Exports the iOS and Android bundles, prints their sizes, and fails if one holds development code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY, MOBILE_DIRECTORY } from './paths.mjs';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'phone');
const ENTRY_SOURCE = '/mobile/index.js';
const FORBIDDEN_SOURCE_PATTERN = /^\/(mobile\/(dev|test)|e2e|node_modules\/react-native-web)\//;

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = (file) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));

function formatTotalSize(files) {
  const sizes = files.map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  return `${(sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(2)} MB`;
}

function exportBundles() {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: MOBILE_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform, { bundle, assets }) {
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(', ')}.`);
  }

  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${formatTotalSize([bundle])} of code from ${sources.length} modules, ` +
      `${assetSize} of assets with ${fontCount} fonts, nothing from dev/`,
  );
}

exportBundles();
const { fileMetadata } = readJson('metadata.json');
for (const platform of PLATFORMS) checkBundle(platform, fileMetadata[platform]);
