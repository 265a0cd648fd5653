import { z } from 'zod';
import { accountSettingsSchema } from './account-settings.ts';
import { SIGN_IN_LIMITS } from './modules/auth/codes.ts';
import { readSettings } from './operation/read-settings.ts';

const count = z.coerce.number().int().min(1);
const port = z.coerce.number().int().min(0).max(65_535);
const webAddress = z.url({ protocol: /^https?$/ });

const general = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Not a postgres:// address'),
  DATABASE_CONNECTIONS: count.default(10),
  SIGNING_SECRET: z.string().min(32, 'Needs at least 32 characters, such as those of `openssl rand -hex 32`'),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(8080),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Not a list of addresses or ranges')))
    .default(['127.0.0.1', '::1']),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.default(9464),
  WORKER_METRICS_PORT: port.default(9465),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  PRIVACY_URL: webAddress,
  TERMS_URL: webAddress,
  ACCOUNT_DELETION_URL: webAddress.optional(),
  ICP_NUMBER: z.string().optional(),
  SMS_DAILY_LIMIT: count.default(SIGN_IN_LIMITS.allSends.max),
  WORKERS: count.default(1),
  VISION_THREADS: count.default(2),
  TUTOR_URL: webAddress.optional(),
  TUTOR_MODEL: z.string().optional(),
});

const diskStore = z.object({ MEDIA_DIR: z.string() }).transform((env) => ({ folder: env.MEDIA_DIR }));

const s3Store = z
  .object({
    MEDIA_DIR: z.never('Give either this or the S3_ settings').optional(),
    S3_ENDPOINT: webAddress,
    S3_BUCKET: z.string(),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
    S3_REGION: z.string().default('us-east-1'),
    S3_PATH_STYLE: z.stringbool().optional(),
  })
  .transform((env) => ({
    endpoint: env.S3_ENDPOINT,
    bucket: env.S3_BUCKET,
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    region: env.S3_REGION,
    pathStyle: env.S3_PATH_STYLE,
  }));

export interface Settings extends z.output<typeof general> {
  store: z.output<typeof diskStore | typeof s3Store>;
  accounts: z.output<typeof accountSettingsSchema>;
}

/** The API and the workers share one set of settings. Every fault is named at once. */
export function loadSettings(env: NodeJS.ProcessEnv): Settings {
  const usesS3 = Object.keys(s3Store.in.shape).some((name) => name.startsWith('S3_') && env[name]);
  const store = (usesS3 ? s3Store : diskStore) as z.ZodType<Settings['store']>;
  const schema = general
    .and(store.transform((value) => ({ store: value })))
    .and(accountSettingsSchema.transform((accounts) => ({ accounts })));
  return readSettings(schema, env);
}
