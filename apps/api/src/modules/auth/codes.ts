import { randomInt } from 'node:crypto';
import { ApiError, CODE_LENGTH, CODE_RESEND_SECONDS, DAY_MS, toInstant } from '@notebook/domain';
import ipaddr from 'ipaddr.js';
import type { Core } from '../../core.ts';
import type { SmsSender } from '../../ports/sms-sender.ts';
import { keyedHash } from './keyed-hash.ts';
import { plainDigits } from './phone-number.ts';
import { type Rate, refund, spend, type Throttle, ThrottledError } from './throttle.ts';

const MINUTE_MS = 60_000;
const CODE_TTL_MS = 5 * MINUTE_MS;

/** A school or a mobile carrier puts many people behind one address, so its limits are the looser ones. */
export const SIGN_IN_LIMITS = {
  resend: { max: 1, windowMs: CODE_RESEND_SECONDS * 1000 },
  dailySends: { max: 10, windowMs: DAY_MS },
  addressSends: { max: 60, windowMs: 60 * MINUTE_MS },
  networkSends: { max: 500, windowMs: DAY_MS },
  allSends: { max: 10_000, windowMs: DAY_MS },
  guesses: { max: 5, windowMs: 10 * MINUTE_MS },
  dailyGuesses: { max: 20, windowMs: DAY_MS },
  addressGuesses: { max: 100, windowMs: 60 * MINUTE_MS },
} satisfies Record<string, Rate>;
export type SignInLimits = typeof SIGN_IN_LIMITS;

export interface CodeDeps extends Pick<Core, 'db' | 'now'> {
  secret: string;
  signInLimits?: Partial<SignInLimits>;
  /** Hears `sent`, `failed`, or the name of the limit that refused. */
  countCode?(outcome: string): void;
}

interface Requester {
  /** In E.164 form. */
  phone: string;
  address: string;
}

/** An IPv6 home is given a /56, and a site a /48. */
function prefixesOf(address: string): { subscriber: string; network: string } {
  if (!ipaddr.isValid(address)) return { subscriber: address, network: address };
  const bytes = ipaddr.process(address).toByteArray().slice(0, 7);
  return { subscriber: bytes.join('.'), network: bytes.slice(0, -1).join('.') };
}

function throttle({ secret, signInLimits }: CodeDeps, name: keyof SignInLimits, of = ''): Throttle {
  return { ...(signInLimits?.[name] ?? SIGN_IN_LIMITS[name]), name, key: keyedHash(secret, name, of) };
}

/** A new code takes the place of the last. Resolves to the seconds until another may be sent. */
export async function sendCode(deps: CodeDeps, sms: SmsSender, { phone, address }: Requester): Promise<number> {
  const { db, secret, now, countCode } = deps;
  const { subscriber, network } = prefixesOf(address);
  const resend = throttle(deps, 'resend', phone);
  const ofSends = [
    resend,
    throttle(deps, 'dailySends', phone),
    throttle(deps, 'networkSends', network),
    throttle(deps, 'allSends'),
  ];
  await spend(db, [throttle(deps, 'addressSends', subscriber), ...ofSends], now()).catch((error: unknown) => {
    if (error instanceof ThrottledError) countCode?.(error.throttle);
    throw error;
  });

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await sms.sendCode(phone, code);
  } catch (error) {
    countCode?.('failed');
    await refund(db, ofSends);
    throw error;
  }
  countCode?.('sent');

  const stored = { codeHash: keyedHash(secret, 'code', phone, code), expiresAt: toInstant(now() + CODE_TTL_MS) };
  await db
    .insertInto('signInCodes')
    .values({ phoneHash: keyedHash(secret, 'phone', phone), ...stored })
    .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet(stored))
    .execute();
  return Math.ceil(resend.windowMs / 1000);
}

/** Uses the code up, or refuses. Guesses are counted for the number, so asking for a new code does not reset them. */
export async function redeemCode(deps: CodeDeps, { phone, address }: Requester, typedCode: string): Promise<void> {
  const { db, secret, now } = deps;
  const phoneHash = keyedHash(secret, 'phone', phone);
  const live = await db
    .selectFrom('signInCodes')
    .select('expiresAt')
    .where('phoneHash', '=', phoneHash)
    .where('expiresAt', '>', toInstant(now()))
    .executeTakeFirst();
  if (!live) throw new ApiError('expired-code', 'The code has expired or has been used. Ask for a new one');

  // Counted before it is compared, so that guesses sent together cannot outrun the count.
  const throttles = [
    throttle(deps, 'guesses', phone),
    throttle(deps, 'dailyGuesses', phone),
    throttle(deps, 'addressGuesses', prefixesOf(address).subscriber),
  ];
  await spend(db, throttles, now());

  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('phoneHash', '=', phoneHash)
    .where('codeHash', '=', keyedHash(secret, 'code', phone, plainDigits(typedCode)))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new ApiError('wrong-code', 'That is not the code that was sent');
  await refund(db, throttles);
}
