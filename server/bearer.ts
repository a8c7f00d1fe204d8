import { hash, timingSafeEqual } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import { parseUnlockCode, type PurchaseToken } from '@/core/unlock-code';

import { Refusal } from './refusal';

/** Takes the code as it was typed, so that no client has to clean it up first. */
export function requireToken(request: FastifyRequest): PurchaseToken {
  const { token } = parseUnlockCode(bearerOf(request));
  if (token === undefined) throw unauthorized('The bearer must be an unlock code');
  return token;
}

export function requireSeller(request: FastifyRequest, secret: string | undefined): void {
  if (secret === undefined || !isSameSecret(bearerOf(request), secret)) {
    throw unauthorized("The bearer must be the seller's secret");
  }
}

function bearerOf(request: FastifyRequest): string {
  // Node reads a header as Latin-1, which garbles the long dashes of a pasted code.
  const header = Buffer.from(request.headers.authorization ?? '', 'latin1').toString('utf8');
  return header.match(/^Bearer +(.*)/i)?.[1] ?? '';
}

/** Hashes have one length, so the time taken tells nothing about the secret. */
function isSameSecret(given: string, secret: string): boolean {
  return timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', secret, 'buffer'));
}

function unauthorized(message: string): Refusal {
  return new Refusal(401, message, { 'www-authenticate': 'Bearer' });
}
