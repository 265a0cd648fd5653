import { z } from 'zod';

export const ERROR_STATUS = {
  'invalid-request': 400,
  'invalid-phone': 400,
  'unsupported-phone': 400,
  'wrong-code': 400,
  'expired-code': 400,
  'invalid-token': 400,
  'invalid-receipt': 400,
  'signed-out': 401,
  'limit-scans': 402,
  'limit-questions': 402,
  'limit-papers': 402,
  'premium-only': 402,
  'invalid-url': 403,
  'not-found': 404,
  'not-offered': 404,
  'photo-missing': 409,
  'purchase-in-use': 409,
  'purchase-pending': 409,
  'too-large': 413,
  'not-an-image': 415,
  'heic-image': 415,
  'too-many-requests': 429,
  internal: 500,
  'service-unavailable': 503,
  'storage-full': 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]);

export const errorBodySchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  retryAfterSeconds: z.number().optional(),
});

/** A refusal by the API: thrown by its handlers, and thrown again by the app's client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
