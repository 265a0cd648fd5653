import { z } from 'zod';

export const idSchema = z.uuid().lowercase();

/** An instant in UTC, always with milliseconds, so that text order is time order. */
export const instantSchema = z.iso.datetime({ precision: 3 });
export type Instant = string;

/** A calendar day, `YYYY-MM-DD`, in the account's time zone. */
export const daySchema = z.iso.date();
export type Day = string;

/** What a person typed or a model read. Plain text, in which `$…$` holds LaTeX. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Text cannot hold a NUL character');
}

/**
 * A file's name inside its owner's folder, the same on the phone and under `users/{userId}/` on the server.
 * It names no user, so a record cannot point into another account. The bytes behind a key never change.
 */
export const mediaKeySchema = z.string().regex(/^[0-9a-f-]{36}\/[a-z0-9-]{1,80}\.(jpg|pdf)$/);
export type MediaKey = string;

export function mediaKey(recordId: string, name: string, extension: 'jpg' | 'pdf' = 'jpg'): MediaKey {
  return `${recordId}/${name}.${extension}`;
}

export const LANGUAGES = ['zh', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
