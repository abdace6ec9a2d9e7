// Checks the export in dist/: no bundle holds a file of dev/, and Android fits its size limit.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../dist');
const MAX_ANDROID_BYTES = 8_000_000;

/** An entry of metadata.json. Paths are relative to EXPORT_DIRECTORY. */
type PlatformFiles = { bundle: string; assets: { path: string }[] };

function readJson(filePath: string) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

function getFileSize(filePath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, filePath)).size;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function measureExport({ bundle, assets }: PlatformFiles) {
  const bytecodeBytes = getFileSize(bundle);
  const assetBytes = assets.reduce((sum, asset) => sum + getFileSize(asset.path), 0);
  return { bytecodeBytes, assetBytes, totalBytes: bytecodeBytes + assetBytes };
}

function checkBundledFiles(platform: string, { bundle }: PlatformFiles): void {
  const filePaths: string[] = readJson(`${bundle}.map`).sources;
  // Proves that paths are relative to the project root, as the next check assumes.
  assert.ok(filePaths.includes('/index.ts'), `${platform} source map must list /index.ts`);

  const devPaths = filePaths.filter((filePath) => filePath.startsWith('/dev/'));
  assert.equal(devPaths.length, 0, `${platform} bundle must not hold ${devPaths.join(', ')}`);
  console.log(`${platform}: ${filePaths.length} bundled files, none from dev/`);
}

function printSizes(platform: string, files: PlatformFiles): void {
  const { bytecodeBytes, assetBytes, totalBytes } = measureExport(files);
  const [bytecode, assets, total] = [bytecodeBytes, assetBytes, totalBytes].map(formatMegabytes);
  console.log(`${platform}: ${bytecode} of bytecode + ${assets} of assets = ${total}`);
}

const filesByPlatform: Record<string, PlatformFiles> = readJson('metadata.json').fileMetadata;

for (const platform of ['android', 'ios']) {
  checkBundledFiles(platform, filesByPlatform[platform]);
  printSizes(platform, filesByPlatform[platform]);
}

const androidBytes = measureExport(filesByPlatform.android).totalBytes;
assert.ok(
  androidBytes <= MAX_ANDROID_BYTES,
  `android bytecode and assets must be at most ${MAX_ANDROID_BYTES} bytes, received ${androidBytes}`,
);
