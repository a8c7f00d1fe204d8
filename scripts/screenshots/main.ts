import { copyFile } from 'node:fs/promises';

import type { Browser } from 'playwright-core';

import type { Locale } from '@/core/locale';

import { tour } from './tour';
import { launchChromium } from '../chromium';
import { servePreview } from '../serve-preview';

interface Device {
  name: string;
  width: number;
  height: number;
  locale: Locale;
  colorScheme: 'light' | 'dark';
}

const DEVICES: Device[] = [
  { name: 'phone', width: 393, height: 852, locale: 'en', colorScheme: 'dark' },
  { name: 'small-de', width: 320, height: 568, locale: 'de', colorScheme: 'light' },
  { name: 'large-zh', width: 440, height: 956, locale: 'zh-Hans', colorScheme: 'light' },
  { name: 'landscape-de', width: 852, height: 393, locale: 'de', colorScheme: 'dark' },
  { name: 'tablet-zh', width: 820, height: 1180, locale: 'zh-Hans', colorScheme: 'dark' },
];
const IN_THE_README = ['running', 'settings', 'editor', 'gallery'];
const OUT_DIR = 'dist/screenshots';
const ANIMATIONS_MS = 700;

async function photographAll(browser: Browser, url: string, device: Device): Promise<void> {
  const { name, width, height, locale, colorScheme } = device;
  const viewport = { width, height };
  const page = await browser.newPage({ viewport, locale, colorScheme, deviceScaleFactor: 2 });
  await page.clock.install({ time: '2027-03-01T09:41:00' });
  await page.goto(url);
  await tour(page, locale, async (screen) => {
    await page.waitForTimeout(ANIMATIONS_MS);
    await page.screenshot({ path: `${OUT_DIR}/${name}/${screen}.png` });
  });
  await page.close();
}

async function main(): Promise<void> {
  const preview = await servePreview();
  const browser = await launchChromium();
  try {
    await Promise.all(DEVICES.map((device) => photographAll(browser, preview.origin, device)));
  } finally {
    await browser.close();
    await preview.close();
  }
  for (const screen of IN_THE_README) {
    await copyFile(`${OUT_DIR}/phone/${screen}.png`, `docs/images/${screen}.png`);
  }
  console.log(`The pictures are in ${OUT_DIR}`);
}

void main();
