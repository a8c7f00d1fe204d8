import * as z from 'zod';

import type { Price } from '@/core/purchase-api';

/** What Pro costs, and where it is paid for. */
export interface Offer {
  checkoutUrl: string;
  price: Price;
}

export interface Settings {
  port: number;
  host: string;
  trustedProxies: string[];
  databaseUrl?: string;
  sellerSecret?: string;
  /** Absent unless all of the seller's settings are set. */
  offer?: Offer;
  /** The variables that selling needs and that are not set. */
  unset: string[];
}

const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

const NEEDED_TO_SELL = [
  'DATABASE_URL',
  'CHECKOUT_URL',
  'SELLER_SECRET',
  'PRO_PRICE',
  'PRO_CURRENCY',
] as const;

function wholeNumber(min: number, max: number, error: string): z.ZodType<number, string> {
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number(error).min(min).max(max));
}

/** The address of a Unix socket may leave its host out: `postgres://user@/db?host=/run/sql`. */
function isDatabaseAddress(text: string): boolean {
  return URL.canParse(text.replace('@/', '@localhost/'));
}

const proxySchema = z.union(
  [z.enum(PRIVATE_NETWORKS), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges, with commas between',
);

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535, 'must be a port number, up to 65535').default(3000),
  HOST: z.union([z.hostname(), z.ipv6()], 'must be a host name or IP address').default('127.0.0.1'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxySchema))
    .default(PRIVATE_NETWORKS),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address that starts with postgres://')
    .refine(isDatabaseAddress, 'must be a valid address, with any / ? or # in its password encoded')
    .optional(),
  CHECKOUT_URL: z.url({ protocol: /^https?$/, error: 'must be a full web address' }).optional(),
  SELLER_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  PRO_PRICE: wholeNumber(1, 1e12, 'must be a price in minor units, such as 499').optional(),
  PRO_CURRENCY: z
    .string()
    .toUpperCase()
    .pipe(z.enum(Intl.supportedValuesOf('currency'), 'must be an ISO 4217 code, such as USD'))
    .optional(),
});

/** Throws an error that names each bad variable, and never its value, which may be a secret. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  // A template leaves unused variables empty, and a secret from a file ends in a line break.
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
    throw new Error(problems.join('\n'));
  }

  const { CHECKOUT_URL: checkoutUrl, PRO_PRICE: amount, PRO_CURRENCY: currency } = data;
  const isOnSale = checkoutUrl && amount && currency && data.SELLER_SECRET;
  return {
    port: data.PORT,
    host: data.HOST,
    trustedProxies: data.TRUSTED_PROXIES,
    databaseUrl: data.DATABASE_URL,
    sellerSecret: data.SELLER_SECRET,
    offer: isOnSale ? { checkoutUrl, price: { amount, currency } } : undefined,
    unset: NEEDED_TO_SELL.filter((name) => data[name] === undefined),
  };
}
