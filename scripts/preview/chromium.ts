import { execFileSync } from 'node:child_process';

import { chromium, type Browser } from '@playwright/test';

export function findChromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath() });
}
