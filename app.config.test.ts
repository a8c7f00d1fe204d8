import { getConfig } from 'expo/config';

function configWith(settings: object) {
  jest.replaceProperty(process, 'env', { ...process.env, BACKEND_URL: undefined, ...settings });
  return getConfig(__dirname, { skipPlugins: true }).exp;
}

const backendUrlWith = (settings: object) => configWith(settings).extra?.backendUrl;

afterEach(() => jest.restoreAllMocks());

test('a store build refuses to go without the backend’s address', () => {
  expect(() => backendUrlWith({ EAS_BUILD_PROFILE: 'production' })).toThrow('Set BACKEND_URL');
});

test('a release bundle made by hand refuses too', () => {
  expect(() => backendUrlWith({ NODE_ENV: 'production' })).toThrow('Set BACKEND_URL');
});

test.each(['http://timer.example', 'timer.example', 'https://timer.example/path'])(
  'the address %s is refused',
  (BACKEND_URL) => {
    expect(() => backendUrlWith({ BACKEND_URL })).toThrow('HTTPS address');
  },
);

test('an address pasted with a slash and spaces is tidied', () => {
  expect(backendUrlWith({ BACKEND_URL: ' https://Timer.example/ ' })).toBe('https://timer.example');
});

test('a development build needs no address', () => {
  expect(backendUrlWith({ EAS_BUILD_PROFILE: 'development' })).toBeUndefined();
});

test('the build number from EAS reaches the config, where the widget extension reads it', () => {
  expect(configWith({ EAS_BUILD_IOS_BUILD_NUMBER: '42' }).ios?.buildNumber).toBe('42');
});
