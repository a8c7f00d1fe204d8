import { PALETTE_IDS, SCHEME_IDS, STYLE_IDS } from './appearance';
import { needsPro } from './pro';
import { ICON_IDS } from './settings';
import { SOUND_IDS } from './sounds';

test.each([
  ['styleId', ['dotMatrix', 'sevenSeg'], STYLE_IDS],
  ['dotShape', ['square'], ['square', 'round']],
  ['schemeId', ['transparent', 'dark', 'light'], SCHEME_IDS],
  ['customText', [undefined], [undefined, '#FFB000']],
  ['customBackground', [undefined], [undefined, '#FFB000']],
  ['palette', ['none'], PALETTE_IDS],
  ['colorByPhase', [false], [false, true]],
  ['soundId', ['none', 'chime'], SOUND_IDS],
  ['iconId', ['default'], ICON_IDS],
])('the free choices of %s are %p', (setting, free, all) => {
  expect(all.filter((value) => !needsPro({ [setting]: value }))).toEqual(free);
});

test.each([
  { dotWeight: 1 },
  { endBehaviour: 'overtime' },
  { ringUntilStopped: true },
  { pomodoroWaitsForTap: true },
  { speakPhases: true },
  { countdownBeeps: true },
  { keepAwake: 'charging' },
  { landscape: true },
  { showButton: true },
] as const)('%p is free', (choice) => {
  expect(needsPro(choice)).toBe(false);
});
