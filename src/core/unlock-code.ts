/** Names a purchase: 20 characters of Crockford's base32. People see it as their unlock code. */
export type PurchaseToken = string;

type ParsedUnlockCode =
  | { token: PurchaseToken; problem?: undefined }
  | { token?: undefined; problem: 'wrongCharacter' | 'wrongLength' };

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const TOKEN_LENGTH = 20;

/** Spaces, every dash that a keyboard or editor puts in, and the invisible marks of pasted text. */
const SEPARATORS = /[\s\-\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212]/g;

/** `randomBytes` must be a secure generator. 32 divides 256, so no character is favoured. */
export function createToken(randomBytes: (count: number) => Uint8Array): PurchaseToken {
  return Array.from(randomBytes(TOKEN_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** The first whole token in a text, such as a stored row that was cut short. */
export function findToken(text: string): PurchaseToken | undefined {
  return new RegExp(`[${ALPHABET}]{${TOKEN_LENGTH}}`).exec(text)?.[0];
}

/** In groups of four: `7K3M-9QXA-2B4C-HJ5N-PR6T`. */
export function formatUnlockCode(token: PurchaseToken): string {
  return token.replace(/.{4}(?=.)/g, '$&-');
}

/** Reads a code as people type or paste it, even in a Chinese keyboard's full-width letters. */
export function parseUnlockCode(typed: string): ParsedUnlockCode {
  const token = typed
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

  if (![...token].every((character) => ALPHABET.includes(character))) {
    return { problem: 'wrongCharacter' };
  }
  return token.length === TOKEN_LENGTH ? { token } : { problem: 'wrongLength' };
}
