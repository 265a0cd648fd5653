import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { createAppStore } from './adapters/app-store.ts';
import { createAppleSignIn } from './adapters/apple-sign-in.ts';
import { createGooglePlay } from './adapters/google-play.ts';
import { serviceAccountSchema } from './adapters/google-service-account.ts';
import { createGoogleSignIn } from './adapters/google-sign-in.ts';
import { createTencentSms } from './adapters/tencent-sms.ts';
import type { AuthDeps } from './modules/account/auth-routes.ts';
import type { BillingDeps } from './modules/billing/refresh.ts';

const text = z.string();
const list = text.transform((value) => value.split(',').flatMap((item) => item.trim() || []));

/** The fault never quotes the file, which holds a key. */
function fileOf<Content>(kind: string, read: (bytes: Buffer) => Content): z.ZodType<Content, string> {
  return text.transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(`Not the path of a readable ${kind}`);
      return z.NEVER;
    }
  });
}

const keyFile = fileOf('.p8 key', (bytes) => String(createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' })));
const certificateFile = fileOf('certificate', (bytes) => new X509Certificate(bytes).raw);
const serviceAccountFile = fileOf('service account key', (bytes) =>
  serviceAccountSchema.parse(JSON.parse(bytes.toString())),
);

const tencentSms = z
  .object({
    TENCENT_SMS_SECRET_ID: text,
    TENCENT_SMS_SECRET_KEY: text,
    TENCENT_SMS_APP_ID: text,
    TENCENT_SMS_SIGN_NAME: text,
    TENCENT_SMS_TEMPLATE_ID: text,
    TENCENT_SMS_ABROAD_TEMPLATE_ID: text.optional(),
    TENCENT_SMS_REGION: text.default('ap-guangzhou'),
  })
  .transform((env) => ({
    secretId: env.TENCENT_SMS_SECRET_ID,
    secretKey: env.TENCENT_SMS_SECRET_KEY,
    appId: env.TENCENT_SMS_APP_ID,
    signName: env.TENCENT_SMS_SIGN_NAME,
    templateId: env.TENCENT_SMS_TEMPLATE_ID,
    abroadTemplateId: env.TENCENT_SMS_ABROAD_TEMPLATE_ID,
    region: env.TENCENT_SMS_REGION,
  }));

const appleSignIn = z
  .object({
    APPLE_BUNDLE_ID: text,
    APPLE_SIGN_IN_TEAM_ID: text,
    APPLE_SIGN_IN_KEY_ID: text,
    APPLE_SIGN_IN_KEY_FILE: keyFile,
  })
  .transform((env) => ({
    bundleId: env.APPLE_BUNDLE_ID,
    teamId: env.APPLE_SIGN_IN_TEAM_ID,
    keyId: env.APPLE_SIGN_IN_KEY_ID,
    privateKey: env.APPLE_SIGN_IN_KEY_FILE,
  }));

const googleSignIn = z.object({ GOOGLE_SIGN_IN_CLIENT_IDS: list }).transform((env) => env.GOOGLE_SIGN_IN_CLIENT_IDS);

const appStore = z
  .object({
    APPLE_BUNDLE_ID: text,
    APP_STORE_APP_ID: z.coerce.number().int().positive(),
    APP_STORE_ISSUER_ID: text,
    APP_STORE_KEY_ID: text,
    APP_STORE_KEY_FILE: keyFile,
    APP_STORE_ROOT_CERTIFICATE_FILES: list.pipe(z.array(certificateFile).min(1)),
  })
  .transform((env) => ({
    bundleId: env.APPLE_BUNDLE_ID,
    appAppleId: env.APP_STORE_APP_ID,
    issuerId: env.APP_STORE_ISSUER_ID,
    keyId: env.APP_STORE_KEY_ID,
    privateKey: env.APP_STORE_KEY_FILE,
    rootCertificates: env.APP_STORE_ROOT_CERTIFICATE_FILES,
    onlineChecks: true,
  }));

const googlePlay = z
  .object({
    GOOGLE_PLAY_PACKAGE_NAME: text,
    GOOGLE_PLAY_KEY_FILE: serviceAccountFile,
    GOOGLE_PLAY_PUSH_AUDIENCE: text,
    GOOGLE_PLAY_PUSH_EMAIL: text,
  })
  .transform((env) => ({
    packageName: env.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccount: env.GOOGLE_PLAY_KEY_FILE,
    pushAudience: env.GOOGLE_PLAY_PUSH_AUDIENCE,
    pushEmail: env.GOOGLE_PLAY_PUSH_EMAIL,
  }));

/** A service is off while none of its settings is given; once one is, all are needed. */
export const accountSettingsSchema = z.looseObject({}).transform((env, context) => {
  const isGiven = (prefix: string): boolean => Object.keys(env).some((name) => name.startsWith(prefix));
  function service<Options>(prefix: string, schema: z.ZodType<Options>): Options | undefined {
    if (!isGiven(prefix)) return undefined;
    const { data, error } = schema.safeParse(env);
    for (const issue of error?.issues ?? []) context.addIssue({ ...issue });
    return data;
  }

  if (!['TENCENT_SMS_', 'APPLE_SIGN_IN_', 'GOOGLE_SIGN_IN_'].some(isGiven)) {
    context.addIssue('No way to sign in is set up: give the TENCENT_SMS_, APPLE_SIGN_IN_ or GOOGLE_SIGN_IN_ settings');
  }
  return {
    tencentSms: service('TENCENT_SMS_', tencentSms),
    appleSignIn: service('APPLE_SIGN_IN_', appleSignIn),
    googleSignIn: service('GOOGLE_SIGN_IN_', googleSignIn),
    appStore: service('APP_STORE_', appStore),
    googlePlay: service('GOOGLE_PLAY_', googlePlay),
  };
});

export type AccountServices = Pick<AuthDeps, 'sms' | 'appleSignIn' | 'googleSignIn'> & Pick<BillingDeps, 'stores'>;

/** For the production entries, the API's and the worker's alike. */
export function accountServices(settings: z.output<typeof accountSettingsSchema>): AccountServices {
  return {
    sms: settings.tencentSms && createTencentSms(settings.tencentSms),
    appleSignIn: settings.appleSignIn && createAppleSignIn(settings.appleSignIn),
    googleSignIn: settings.googleSignIn && createGoogleSignIn(settings.googleSignIn),
    stores: {
      apple: settings.appStore && createAppStore(settings.appStore),
      google: settings.googlePlay && createGooglePlay(settings.googlePlay),
    },
  };
}
