import type { GoogleSignIn } from '../ports/platform-sign-in.ts';
import { idTokenVerifier } from './outside-service.ts';

export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
export const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

/** A token's audience is the web client id on Android, and may be the iOS client id on an iPhone. */
export function createGoogleSignIn(clientIds: string[], keysUrl = GOOGLE_KEYS_URL): GoogleSignIn {
  const verifyToken = idTokenVerifier({
    service: 'Google sign-in',
    keysUrl,
    issuer: GOOGLE_ISSUERS,
    audience: clientIds,
  });
  return {
    async verify({ idToken }) {
      const { sub, name } = await verifyToken(idToken);
      return { subject: sub, displayName: typeof name === 'string' ? name : '', refreshToken: null };
    },
  };
}
