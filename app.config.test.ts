import { getConfig } from 'expo/config';

function backendUrlWith(settings: object) {
  jest.replaceProperty(process, 'env', { ...process.env, BACKEND_URL: undefined, ...settings });
  return getConfig(__dirname, { skipPlugins: true }).exp.extra?.backendUrl;
}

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
