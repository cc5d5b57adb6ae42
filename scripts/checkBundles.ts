// Exports the iOS and Android Hermes bundles and checks their size and their sources.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BUNDLE_BYTES = 6_000_000;
const ENTRY_SOURCE = /^\/?index\.ts$/;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench)\//;

function readJsonFile<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const byteCount = statSync(join(OUTPUT_DIRECTORY, bundlePath)).size;
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sources.length} sources`);

  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    throw new Error(
      `The ${platform} source map does not list index.ts relative to the project root`,
    );
  }
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new RangeError(
      `The ${platform} bundle (${byteCount} bytes) exceeds ${MAX_BUNDLE_BYTES} bytes`,
    );
  }
}

execSync(`expo export -p ios -p android --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
});

const { fileMetadata } = readJsonFile<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);
for (const [platform, { bundle }] of Object.entries(fileMetadata)) checkBundle(platform, bundle);
