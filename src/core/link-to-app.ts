import { readLink, type SharedTimer } from './link-reader';

// Expo Router decodes a deep link's parameter several times over, which would turn an escaped `&`
// into a separator. So the escapes are written with `_` in place of `%`, which decoding ignores.

/** The link that opens a share link's fragment in the app. */
export function appLink(fragment: string): string {
  const escaped = encodeURIComponent(fragment).replaceAll('_', '%5F').replaceAll('%', '_');
  return `dotmatrixtimer://receive?link=${escaped}`;
}

/** Reads the `link` parameter of an `appLink`. An invalid one gives nothing. */
export function readAppLink(parameter: string): SharedTimer | undefined {
  // Unlike `decodeURIComponent`, this does not throw on a broken escape.
  const query = new URLSearchParams(`fragment=${parameter.replaceAll('_', '%')}`);
  return readLink(query.get('fragment') ?? '');
}
