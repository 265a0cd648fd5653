import { ApiError } from '@notebook/domain';
import { createRemoteJWKSet, errors, type JWTPayload, type JWTVerifyGetKey, jwtVerify } from 'jose';

export const OUTSIDE_TIMEOUT_MS = 10_000;

/** The cause is for the operator's log; the caller learns only which service failed. */
export function unavailable(service: string, cause: unknown): ApiError {
  return Object.assign(new ApiError('service-unavailable', `${service} cannot be used just now`), { cause });
}

export interface JsonReply {
  status: number;
  /** Undefined when the reply has no body. */
  body: unknown;
}

export async function fetchJson(service: string, url: string, init: RequestInit): Promise<JsonReply> {
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(OUTSIDE_TIMEOUT_MS) });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  } catch (error) {
    throw unavailable(service, error);
  }
}

export function unexpectedReply(service: string, { status, body }: JsonReply): ApiError {
  // A successful reply may hold tokens, which stay out of the log.
  return unavailable(service, new Error(`HTTP ${status} ${status >= 400 ? JSON.stringify(body) : 'of unknown shape'}`));
}

export interface TokenIssuer {
  service: string;
  keysUrl: string;
  issuer: string[];
  audience: string[];
}

/** Checks OpenID Connect tokens. A key set that cannot be fetched is the service's fault, not the token's. */
export function idTokenVerifier({
  service,
  keysUrl,
  issuer,
  audience,
}: TokenIssuer): (token: string) => Promise<JWTPayload & { sub: string }> {
  const keys = createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: OUTSIDE_TIMEOUT_MS });
  const keyFor: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const tokenAtFault =
        error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys;
      throw tokenAtFault ? error : unavailable(service, error);
    });

  return async (token) => {
    try {
      const options = { issuer, audience, algorithms: ['RS256'], requiredClaims: ['exp', 'sub'] };
      return (await jwtVerify<{ sub: string }>(token, keyFor, options)).payload;
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError('invalid-token', `Not a valid token from ${service}`);
    }
  };
}
