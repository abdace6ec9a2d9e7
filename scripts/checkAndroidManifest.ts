// Fails if the generated Android manifest has an unexpected permission or allows backup.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

import type { AndroidConfig } from 'expo/config-plugins';

const EXPECTED_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.VIBRATE'];

function generateManifest(): AndroidConfig.Manifest.AndroidManifest {
  const configJson = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
  return JSON.parse(configJson)._internal.modResults.android.manifest;
}

const { manifest } = generateManifest();

// A blocked permission stays in the file, marked for removal by the manifest merger.
const effectivePermissions = (manifest['uses-permission'] ?? [])
  .filter((permission) => permission.$['tools:node'] !== 'remove')
  .map((permission) => permission.$['android:name'])
  .sort();
const allowBackup = manifest.application?.[0].$['android:allowBackup'];

assert.deepEqual(effectivePermissions, EXPECTED_PERMISSIONS);
assert.equal(allowBackup, 'false', `android:allowBackup must be false, received ${allowBackup}`);
console.log(`Android manifest: backup off, permissions ${effectivePermissions.join(', ')}`);
