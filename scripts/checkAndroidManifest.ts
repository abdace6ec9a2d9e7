// Checks the permissions, the backup setting and the widget receiver of the generated manifest.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

import type { AndroidConfig } from 'expo/config-plugins';

import { WIDGET_NAME } from '@/widget/widgetName';

const EXPECTED_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.VIBRATE'];

// The receiver is not exported, so another app cannot send it a key press.
const EXPECTED_RECEIVER = {
  $: {
    'android:name': `.widget.${WIDGET_NAME}`,
    'android:exported': 'false',
    'android:label': 'Calculator',
  },
  'intent-filter': [
    {
      action: [
        { $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } },
        { $: { 'android:name': 'com.allonecalculator.app.WIDGET_CLICK' } },
      ],
    },
  ],
  'meta-data': {
    $: {
      'android:name': 'android.appwidget.provider',
      'android:resource': '@xml/widgetprovider_calculatorwidget',
    },
  },
};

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
assert.deepEqual(manifest.application?.[0].receiver, [EXPECTED_RECEIVER]);
console.log(
  `Android manifest: backup off, widget receiver private, permissions ${effectivePermissions.join(', ')}`,
);
