import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { setUpTestServers } from '../../dev/server/testing/test-servers';

const { start } = setUpTestServers();

test('the viewer is served at the root', async () => {
  expect(await start().inject('/')).toMatchObject({
    headers: { 'content-type': 'text/html; charset=utf-8' },
    body: '<!doctype html><title>Viewer</title>',
  });
});

test('a link that a chat app has added a query to still opens', async () => {
  const answer = await start().inject('/?utm_source=chat');

  expect(answer.body).toBe('<!doctype html><title>Viewer</title>');
});

test.each(['/%23v=1&p=Work,1500,&st=running', '/timer/5'])(
  'the unknown page %s is the viewer',
  async (url) => {
    expect(await start().inject(url)).toMatchObject({
      statusCode: 404,
      headers: { 'content-security-policy': expect.stringContaining("default-src 'none'") },
      body: '<!doctype html><title>Viewer</title>',
    });
  },
);

test('an address that is cut off inside an escape leads to the viewer', async () => {
  expect(await start().inject('/%23v=1&p=%E4%B')).toMatchObject({
    statusCode: 302,
    headers: { location: '/invalid-link' },
  });
});

test.each(['/api/nothing', '/assets/gone.js'])('the unknown %s is refused in JSON', async (url) => {
  expect((await start().inject(url)).json()).toMatchObject({ statusCode: 404 });
});

test.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['gzip, deflate', 'gzip', gunzipSync],
])('a browser that takes %s gets %s', async (accepted, encoding, decompress) => {
  const answer = await start().inject({ url: '/', headers: { 'accept-encoding': accepted } });

  expect(answer.headers).toMatchObject({ 'content-encoding': encoding, vary: 'accept-encoding' });
  expect(String(decompress(answer.rawPayload))).toBe('<!doctype html><title>Viewer</title>');
});

test.each([
  ['/', 'no-cache'],
  ['/assets/main-A1B2C3D4.js', 'public, max-age=31536000, immutable'],
  ['/assets/not-deployed-yet.js', 'no-store'],
  ['/healthz', 'no-store'],
])('%s is cached as "%s"', async (url, cacheControl) => {
  const answer = await start().inject({ url, headers: { 'accept-encoding': 'br' } });

  expect(answer.headers['cache-control']).toBe(cacheControl);
});

test('an unchanged page is not sent again', async () => {
  const app = start();
  const { etag } = (await app.inject('/')).headers;

  const again = await app.inject({ url: '/', headers: { 'if-none-match': etag } });

  expect(again.statusCode).toBe(304);
});

test('the page may load nothing inline and nothing from another site', async () => {
  const { headers } = await start().inject('/');

  expect(String(headers['content-security-policy']).split(';')).toEqual([
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "img-src 'self' data:",
    "media-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ]);
});

test('the page sets no cookie', async () => {
  expect((await start().inject('/')).cookies).toEqual([]);
});
