import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

const onPath = (name: string): string[] =>
  (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name));

function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM || [...NAMES.flatMap(onPath), chromium.executablePath()].find(existsSync)
  );
}

function installChromium(): void {
  const canUseApt = process.getuid?.() === 0 && onPath('apt-get').some(existsSync);
  const command = canUseApt
    ? 'apt-get update && apt-get install -y --no-install-recommends chromium'
    : 'npx playwright install chromium';
  execSync(command, {
    stdio: 'inherit',
    env: { ...process.env, DEBIAN_FRONTEND: 'noninteractive' },
  });
}

/** Uses the browser in `CHROMIUM` or on the path, and installs one if there is none. */
export function chromiumOptions(): LaunchOptions {
  if (findChromium() === undefined) installChromium();
  return { executablePath: findChromium(), args: ['--disable-quic'] };
}
