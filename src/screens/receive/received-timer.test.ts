import { appLink } from '@/core/link-to-app';
import { type Locale, LOCALES } from '@/core/locale';
import { timerDefinitionSchema } from '@/core/saved-timer';

import { receivedTimer } from './received-timer';
import { i18nFor } from '../../../dev/testing/i18n';

function receive(fragment: string, locale: Locale = 'en') {
  const link = String(new URL(appLink(fragment)).searchParams.get('link'));
  return receivedTimer(link, i18nFor(locale));
}

test('the names in the link are kept', () => {
  expect(receive('v=2&nm=Legs&p=Squats,30,&st=ready')).toMatchObject({
    name: 'Legs',
    routine: { blocks: [{ name: 'Squats' }] },
  });
});

test('a timer without a name is named after its length', () => {
  expect(receive('v=2&p=,90,&st=ready')?.name).toBe('1 minute 30 seconds');
});

test('a block without a name is named after its place', () => {
  const timer = receive('v=2&w=,10,&p=Work,20,&p=,10,&b=,60,&d=,30,&k=2&st=ready');

  expect(timer?.routine).toMatchObject({
    warmUp: { name: 'Warm-up' },
    blocks: [{ name: 'Work' }, { name: 'Block 2' }],
    setRest: { name: 'Rest' },
    coolDown: { name: 'Cool-down' },
  });
});

test('the link of a running timer gives the whole timer', () => {
  const timer = receive('v=1&p=Work,600,&t=1718000000000&r=5000&st=running');

  expect(timer?.routine.blocks).toEqual([{ name: 'Work', durationSec: 600 }]);
});

test.each(LOCALES)('in %s the longest names that are filled in can be saved', (locale) => {
  const timer = receive(`v=2&w=,7,&${'p=,863,&'.repeat(100)}d=,7,&st=ready`, locale);

  expect(timerDefinitionSchema.safeParse(timer).success).toBe(true);
});
