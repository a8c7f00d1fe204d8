import { endSound } from './sounds';

const withPro = { soundId: 'sonar', isPro: true } as const;

test('a block with no sound of its own ends with the completion sound', () => {
  expect(endSound({}, withPro)).toBe('sonar');
});

test.each(['coin', 'none'])('a block’s own sound "%s" beats the completion sound', (soundId) => {
  expect(endSound({ soundId }, withPro)).toBe(soundId);
});

test('a sound that no longer exists gives way to the default', () => {
  expect(endSound({ soundId: 'kazoo' }, withPro)).toBe('chime');
});

test('a Pro sound gives way to the default without Pro', () => {
  expect(endSound({ soundId: 'coin' }, { soundId: 'none', isPro: false })).toBe('chime');
});
