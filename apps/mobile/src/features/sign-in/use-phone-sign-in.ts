import { ApiError, CODE_LENGTH, CODE_RESEND_SECONDS } from '@notebook/domain';
import { useState } from 'react';
import { useData } from '../../data/index.ts';
import { useDescribeError } from '../../i18n/index.ts';
import { usePorts } from '../../ports/context.ts';
import { useAction } from '../../ui/index.ts';
import { useStrings } from './strings.ts';
import { useCompleteSignIn } from './use-complete-sign-in.ts';
import type { AskConsent } from './use-consent.tsx';
import { useCountdown } from './use-countdown.ts';

type FieldName = 'phone' | 'code';

export interface PhoneSignIn {
  phone: string;
  code: string;
  sent: boolean;
  busy: boolean;
  resendInSeconds: number;
  errors: Partial<Record<FieldName, string>>;
  typePhone(text: string): void;
  /** Signs in by itself on the last digit. */
  typeCode(text: string): void;
  send(): void;
  submit(): void;
}

/** The digits of what was typed or pasted, full-width ones too. */
function digitsOf(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

function waitSecondsOf(error: unknown): number | undefined {
  return error instanceof ApiError && error.code === 'too-many-requests' ? error.retryAfterSeconds : undefined;
}

export function usePhoneSignIn(askConsent: AskConsent): PhoneSignIn {
  const t = useStrings();
  const describe = useDescribeError();
  const { api } = useData();
  const { device } = usePorts();
  const complete = useCompleteSignIn();
  const [phone, setPhone] = useState('');
  const [code, setCode] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [errors, setErrors] = useState<PhoneSignIn['errors']>({});
  const [resendInSeconds, startCountdown] = useCountdown();

  function explain(error: unknown): string {
    const minutes = Math.ceil((waitSecondsOf(error) ?? 0) / 60);
    if (minutes === 0) return describe(error);
    return minutes <= 60 ? t('waitMinutes', { count: minutes }) : t('waitHours', { count: Math.ceil(minutes / 60) });
  }

  const { run, busy } = useAction(async (field: FieldName, step: () => Promise<void>) => {
    setErrors({});
    await step().catch((error: unknown) => setErrors({ [field]: explain(error) }));
  });

  async function requestCode(): Promise<void> {
    if (!phone.trim()) return setErrors({ phone: t('phoneMissing') });
    if (!(await askConsent())) return;
    try {
      startCountdown((await api.sendCode({ body: { phone } })).resendAfterSeconds);
    } catch (error) {
      // A code went out moments ago, before a restart or with a reply that was lost, and it still works.
      const waitSeconds = waitSecondsOf(error);
      if (!waitSeconds || waitSeconds > CODE_RESEND_SECONDS) throw error;
      startCountdown(waitSeconds);
    }
    setCode('');
    setSentTo(digitsOf(phone));
  }

  async function signInWith(digits: string): Promise<void> {
    if (digits.length < CODE_LENGTH) return setErrors({ code: t('codeShort', { length: CODE_LENGTH }) });
    const consent = await askConsent();
    if (!consent) return;
    const signedIn = await api.signInWithCode({ body: { phone, code: digits, timeZone: device.timeZone(), consent } });
    if (!(await complete(signedIn))) setSentTo(null);
  }

  return {
    phone,
    code,
    sent: sentTo === digitsOf(phone),
    busy,
    resendInSeconds,
    errors,
    typePhone(text) {
      setPhone(text);
      setErrors({});
    },
    typeCode(text) {
      const digits = digitsOf(text).slice(0, CODE_LENGTH);
      if (digits === code) return;
      setCode(digits);
      setErrors({});
      if (digits.length === CODE_LENGTH) run('code', () => signInWith(digits));
    },
    send: () => run('phone', requestCode),
    submit: () => run('code', () => signInWith(code)),
  };
}
