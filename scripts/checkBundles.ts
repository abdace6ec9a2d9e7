// Fails if the Android or iOS export in dist/ holds a file of dev/. Source maps list every file.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.resolve(__dirname, '../dist/_expo/static/js');

function listBundledFiles(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['android', 'ios']) {
  const filePaths = listBundledFiles(platform);
  // Proves that paths are relative to the project root, as the next check assumes.
  assert.ok(filePaths.includes('/index.ts'), `${platform} source map must list /index.ts`);

  const devPaths = filePaths.filter((filePath) => filePath.startsWith('/dev/'));
  assert.equal(devPaths.length, 0, `${platform} bundle must not hold ${devPaths.join(', ')}`);
  console.log(`${platform}: ${filePaths.length} bundled files, none from dev/`);
}
