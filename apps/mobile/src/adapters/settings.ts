import { z } from 'zod';

export interface GoogleClients {
  /** The audience of the tokens that the API checks. */
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

export interface Settings {
  apiUrl: string;
  appId: string;
  google: GoogleClients;
}

const required = { error: (issue: { input: unknown }) => (issue.input === undefined ? 'is not set' : undefined) };
const googleClientId = z.string().endsWith('.apps.googleusercontent.com', 'is not a Google client id').optional();

const buildSettingsSchema = z
  .object({
    API_URL: z.string(required).regex(/^https?:\/\/[^\s/?#][^\s?#]*$/, 'is not an http(s) address'),
    APP_ID: z.string(required).regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'is not an id like org.example.notebook'),
    GOOGLE_WEB_CLIENT_ID: googleClientId,
    GOOGLE_IOS_CLIENT_ID: googleClientId,
    GOOGLE_IOS_URL_SCHEME: z.string().optional(),
  })
  // Google's iOS library crashes the app when its scheme is missing.
  .refine((env) => env.GOOGLE_IOS_URL_SCHEME === env.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.'), {
    path: ['GOOGLE_IOS_URL_SCHEME'],
    error: 'must be GOOGLE_IOS_CLIENT_ID with its dotted parts reversed',
  });

/** Reads the values that the native build took from `apps/mobile/.env`. An empty one counts as not set. */
export function parseSettings(values: Record<string, unknown>): Settings {
  const parsed = buildSettingsSchema.safeParse(Object.fromEntries(Object.entries(values).filter(([, value]) => value)));
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`${faults.join('; ')}. Mend apps/mobile/.env and build the app again.`);
  }
  const env = parsed.data;
  return {
    apiUrl: env.API_URL.replace(/\/+$/, ''),
    appId: env.APP_ID,
    google: { webClientId: env.GOOGLE_WEB_CLIENT_ID, iosClientId: env.GOOGLE_IOS_CLIENT_ID },
  };
}
