import { exportReleaseBundles, PLATFORMS, readReleaseBundle } from '../scripts/release-bundles';

beforeAll(exportReleaseBundles);

describe.each(PLATFORMS)('the %s release bundle', (platform) => {
  const ownSources = () =>
    readReleaseBundle(platform).sources.filter((source) => !source.includes('node_modules/'));

  test('has the real store client', () => {
    expect(ownSources()).toContain('/src/device/entitlement-provider.ts');
  });

  test('has no stand-in, test or server code', () => {
    const strangers = /^\/(dev|server|viewer|scripts)\/|\.test\./;

    expect(ownSources().filter((source) => strangers.test(source))).toEqual([]);
  });
});
