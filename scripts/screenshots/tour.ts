import { setupI18n } from '@lingui/core';
import { generateMessageId } from '@lingui/message-utils/generateMessageId';
import type { Page } from 'playwright-core';

import type { Locale } from '@/core/locale';
import { appMessages } from '@/locales/messages';

/** The app ignores a tap that comes so soon after another that it may be a double tap. */
const PAUSE_AFTER_PRESS_MS = 500;

/** Walks through every screen from a fresh install, and has each one photographed. */
export async function tour(
  page: Page,
  locale: Locale,
  photograph: (name: string) => Promise<void>,
): Promise<void> {
  const i18n = setupI18n({ locale, messages: { [locale]: appMessages(locale) } });

  /** Presses a button by its English name, whatever language it shows. */
  async function press(english: string, values?: Record<string, string>): Promise<void> {
    const name = i18n._(generateMessageId(english), values);
    await page.getByRole('button', { name }).first().click();
    await page.waitForTimeout(PAUSE_AFTER_PRESS_MS);
  }
  const tapFace = (): Promise<void> => page.getByTestId('timer').click();

  await photograph('idle');
  await press('Modes');
  await photograph('modes');
  await press('Custom duration');
  await photograph('duration');
  await page.goBack();
  await press('My timers');
  await photograph('no-timers');
  await page.goBack();
  await press('Gallery');
  await photograph('gallery');
  await press('Use {name}', { name: 'Tabata 20/10 ×8' });
  await press('Show actions for {name}', { name: 'Tabata 20/10 ×8' });
  await photograph('my-timers');
  await press('Edit');
  await photograph('editor');

  await page.goto(new URL(page.url()).origin);
  await press('Modes');
  await press('Pomodoro');
  await tapFace();
  await page.clock.fastForward('06:18');
  await photograph('running');
  await press('Share');
  await photograph('share');
  await press('Close');
  await tapFace();
  await photograph('paused');
  await tapFace();
  await page.clock.fastForward('03:00:00');
  await photograph('finished');
  await tapFace();

  await press('Settings');
  await photograph('settings');
  await press('Text colour');
  await photograph('colour');
  await page.goBack();
  await press('Completion sound');
  await photograph('sound');
  await page.goBack();
  await page.evaluate('dev.expireTrial()');
  await photograph('settings-free');
  await press('Get Pro');
  await photograph('upgrade');
  await press('Close');
  await press('Restore purchase');
  await photograph('restore');
}
