import type { Phase } from './routine';
import { endSound, warningSound } from './sounds';

const withPro = { soundId: 'sonar', isPro: true } as const;
const withoutPro = { soundId: 'none', isPro: false } as const;

const block = (soundId?: string) => ({ name: 'Work', durationSec: 20, soundId });
const phase = (kind: Phase['kind']) => ({ ...block(), index: 1, kind });

test('a block with no sound of its own ends with the completion sound', () => {
  expect(endSound({ ended: block() }, withPro)).toBe('sonar');
});

test.each(['coin', 'none'])('a block’s own sound "%s" beats the completion sound', (soundId) => {
  expect(endSound({ ended: block(soundId) }, withPro)).toBe(soundId);
});

test('a sound that no longer exists gives way to the default', () => {
  expect(endSound({ ended: block('kazoo') }, withPro)).toBe('chime');
});

test('a Pro sound gives way to the default without Pro', () => {
  expect(endSound({ ended: block('coin') }, withoutPro)).toBe('chime');
});

test.each(['rising', 'falling'])('the %s sound is free', (soundId) => {
  expect(endSound({ ended: block(soundId), next: phase('repeated') }, withoutPro)).toBe(soundId);
});

test.each(['rising', 'falling'])('the %s sound never marks the finish', (soundId) => {
  expect(endSound({ ended: block(soundId) }, withPro)).toBe('sonar');
});

test.each(['coolDown', 'setRest'] as const)('a %s is never announced as an effort', (kind) => {
  expect(endSound({ ended: block('rising'), next: phase(kind) }, withPro)).toBe('falling');
});

test('a phase that ends in silence has silent warnings', () => {
  expect(warningSound(block('none'), withPro)).toBe('none');
});
