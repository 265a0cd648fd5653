import { type Instant, toInstant } from '@notebook/domain';
import type { FastifyInstance } from 'fastify';
import { SIGN_IN_LIMITS, type SignInLimits } from '../src/modules/auth/codes.ts';
import type { SmsSender } from '../src/ports/sms-sender.ts';

export interface SmsInbox extends SmsSender {
  /** Newest first. */
  messages: { phone: string; code: string; sentAt: Instant }[];
  /** Adds `GET /dev/inbox`. */
  serve(app: FastifyInstance): void;
}

const KEPT_MESSAGES = 100;

export function createSmsInbox(now: () => number): SmsInbox {
  const messages: SmsInbox['messages'] = [];
  return {
    messages,
    async sendCode(phone, code) {
      messages.unshift({ phone, code, sentAt: toInstant(now()) });
      messages.splice(KEPT_MESSAGES);
    },
    serve(app) {
      app.get('/dev/inbox', { schema: { hide: true } }, async () => ({ messages }));
    },
  };
}

const UNLIMITED = { ...SIGN_IN_LIMITS.resend, max: Number.POSITIVE_INFINITY };

/** Here everyone shares one address, and one number signs several phones in within a minute. Guesses stay limited. */
export const LOCAL_SIGN_IN_LIMITS: Partial<SignInLimits> = {
  resend: UNLIMITED,
  dailySends: UNLIMITED,
  addressSends: UNLIMITED,
  networkSends: UNLIMITED,
};
