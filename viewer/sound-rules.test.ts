import { soundDue, soundsOf } from './sound-rules';
import { viewAt } from './view';
import { INTERVALS, T, TEN_MINUTES, viewAfter } from '../dev/testing/viewer-links';

const WITH_OWN_SOUNDS = `${INTERVALS.replace('v=1', 'v=2')}&so=fr`;

/** Ticks through a link as the page does, from its start until its digits stand still. */
function soundsPlayed(fragment: string) {
  const sounds = [];
  let view = viewAfter(fragment, 0);
  while (view.reading.changesAt !== undefined) {
    const next = viewAt(view, view.reading.changesAt);
    sounds.push(soundDue(view, next));
    view = next;
  }
  return sounds.filter((sound) => sound !== 'none');
}

test('each of four phases ends with one chime, and overtime adds none', () => {
  expect(soundsPlayed(`${INTERVALS}&e=overtime`)).toEqual(['chime', 'chime', 'chime', 'chime']);
});

test('blocks end with their own sounds, and the finish with the chime', () => {
  expect(soundsPlayed(WITH_OWN_SOUNDS)).toEqual(['falling', 'rising', 'falling', 'chime']);
});

test('each warning sounds once', () => {
  expect(soundsPlayed(`${TEN_MINUTES}&a=5&a=2`)).toEqual(['warning', 'warning', 'chime']);
});

test('nothing is replayed after the device has slept', () => {
  const beforeSleep = viewAfter(INTERVALS, 0);

  expect(soundDue(beforeSleep, viewAt(beforeSleep, T + 50_000))).toBe('none');
});

test('every sound that a routine plays is among those that are loaded for it', () => {
  const fragment = `v=2&p=Work,20,&p=Rest,10,&d=,10,&n=2&a=3&so=or&t=${T}&r=20000&st=running`;

  const loaded = soundsOf(viewAfter(fragment, 0).run.routine);

  expect(new Set(loaded)).toEqual(new Set(soundsPlayed(fragment)));
});
