import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createPhone } from '../../dev/stand-ins/phone';
import { chooseMode, face, openApp, perform } from '../../dev/testing/drive-app';

test.each([
  ['/modes', 'Eigene Dauer'],
  ['/modes/duration', '15 Minuten einstellen'],
  ['/modes/timers', 'Noch keine eigenen Timer'],
  ['/modes/gallery', 'Plank-Leiter'],
  ['/editor', 'Block hinzufügen'],
  ['/settings', 'Anzeigestil'],
  ['/settings/sound', 'Glocke'],
  ['/settings/text-color', 'Hex-Code'],
  ['/share', 'Starte einen Countdown, um ihn zu teilen.'],
  ['/receive', 'Link ungültig'],
  ['/upgrade', 'Testphase: noch 14 Tage'],
  ['/restore', 'Freischaltcode'],
])('on a German phone, %s says "%s"', async (route, words) => {
  await openApp(createPhone({ languageTags: ['de-DE'] }));

  await perform(() => router.navigate(route));

  expect(screen.getByText(words, { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ['de-DE', 'noch 25 Minuten, bereit'],
  ['es-ES', 'tiempo restante: 25 minutos, listo'],
  ['fr-FR', 'encore 25 minutes, prêt'],
  ['zh-Hans-CN', '剩余 25 分钟, 就绪'],
])('in %s the face reads "%s"', async (tag, name) => {
  await openApp(createPhone({ languageTags: [tag] }));

  expect(face()).toHaveAccessibleName(name);
});

test('a Mexican phone gets Latin American Spanish', async () => {
  await openApp(createPhone({ languageTags: ['es-MX'] }));

  expect(screen.getByRole('button', { name: 'Configuración' })).toBeOnTheScreen();
});

test('a language chosen while the app was away applies on return, to Pomodoro too', async () => {
  const { phone } = await openApp();
  await chooseMode(/^Pomodoro/);
  await perform(() => phone.isInFront.set(false));

  phone.languageTags = ['de-DE'];
  await perform(() => phone.isInFront.set(true));

  expect(face()).toHaveAccessibleName('Arbeit 1 von 4, noch 25 Minuten, bereit');
});
