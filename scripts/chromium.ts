import { execFileSync } from 'node:child_process';

import { type Browser, chromium } from 'playwright-core';

/** Starts the Chromium named by `CHROMIUM`, or else the one on the path. */
export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args: ['--disable-quic'] });
}
