import { DEFAULT_APPEARANCE } from './appearance';
import { appLink, readAppLink } from './link-to-app';
import { linkFragment } from './link-writer';
import { tabata } from '../../dev/testing/timers';

const NAME = 'a&b=%26 %25 +1 #2 _5F 💪';

function parameterFor(name: string) {
  const fragment = linkFragment({ ...tabata(), name }, DEFAULT_APPEARANCE, 0) ?? '';
  return appLink(fragment).replace('dotmatrixtimer://receive?link=', '');
}

test('a name with the characters of a URL arrives in the app as it is', () => {
  expect(readAppLink(parameterFor(NAME))?.run.name).toBe(NAME);
});

test('decoding leaves the parameter as it is, however often a router does so', () => {
  const parameter = parameterFor(NAME);

  expect(new URL(`app://receive?link=${parameter}`).searchParams.get('link')).toBe(parameter);
});

test.each(['', '_', '_E0_A4', 'v_3D2'])('the parameter "%s" is invalid', (parameter) => {
  expect(readAppLink(parameter)).toBeUndefined();
});
