// Runs a TypeScript module on the Hermes CLI. An uncaught error gives a non-zero exit status.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const EXECUTABLE_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** These need the app's runtime. An entry that imports one defines `globalThis.require` first. */
const EXTERNAL_PACKAGES = ['react-native*', '@react-native*', 'expo*', '@expo*', 'react-redux'];

function bundleEntry(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    inject: [path.join(__dirname, 'polyfills.js')],
    tsconfig: path.join(__dirname, '../../tsconfig.json'),
    external: EXTERNAL_PACKAGES,
    define: { 'process.env.NODE_ENV': '"production"' },
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

/** Applies the syntax transforms that Metro applies to the app. */
function transformBundle(bundle: string): string {
  const output = transformSync(bundle, {
    filename: 'bundle.js',
    presets: [['module:@react-native/babel-preset', { enableBabelRuntime: false }]],
    configFile: false,
    compact: false,
  });
  if (!output?.code) throw new Error('Babel returned no code for the bundle');
  return output.code;
}

/** Returns the exit status. */
function runScript(script: string): number {
  const executablePath = require.resolve(`hermes-engine-cli/${EXECUTABLE_PATHS[process.platform]}`);
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hermes-'));
  const scriptPath = path.join(outputDirectory, 'bundle.js');
  writeFileSync(scriptPath, script);
  const { status, error } = spawnSync(executablePath, ['-O', '-w', scriptPath], {
    stdio: 'inherit',
  });
  rmSync(outputDirectory, { recursive: true });
  if (error) throw error;
  return status ?? 1;
}

const [entryPath] = process.argv.slice(2);
if (entryPath === undefined) throw new Error('Usage: tsx scripts/hermes/runOnHermes.ts <entry>');
process.exitCode = runScript(transformBundle(bundleEntry(entryPath)));
