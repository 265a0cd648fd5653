import { z } from 'zod';
import { MAX } from '../bounds.ts';
import { captureRequestSchema, captureSchema } from '../entities/capture.ts';
import { gradeResultSchema } from '../entities/grade.ts';
import { mediaKeySchema, textSchema } from '../primitives.ts';
import { emptyResponse, idParams, type Route } from './route.ts';

const mediaKeys = z.object({ keys: z.array(mediaKeySchema).min(1).max(MAX.batch) });
/** Paths with a signed query, relative to the API's address, in the order of the keys. */
const signedUrls = z.object({ urls: z.array(z.string()) });

/** A changed reading is marked again; `correct` sets the verdict outright. */
export const itemCorrectionSchema = z
  .object({ question: textSchema(MAX.textLength), detected: textSchema(MAX.answerLength), correct: z.boolean() })
  .partial();
export type ItemCorrection = z.infer<typeof itemCorrectionSchema>;

export const REPORT_REASONS = ['wrong', 'unsuitable'] as const;

export const captureRoutes = {
  uploadUrls: {
    method: 'POST',
    path: '/v1/media/upload-urls',
    summary: 'Signed URLs to PUT files to, valid for 15 minutes',
    body: mediaKeys,
    response: signedUrls,
  },
  downloadUrls: {
    method: 'POST',
    path: '/v1/media/download-urls',
    summary: 'Signed URLs to GET files from, valid for 15 minutes',
    body: mediaKeys,
    response: signedUrls,
  },
  missingFiles: {
    method: 'GET',
    path: '/v1/media/missing',
    summary: "The next keys, after the one given, of files that the account's records use and the server lacks",
    query: z.object({ after: mediaKeySchema.or(z.literal('')) }),
    response: z.object({ keys: z.array(mediaKeySchema) }),
  },
  submitCapture: {
    method: 'PUT',
    path: '/v1/captures/:id',
    summary: 'Charge one scan and queue uploaded photos for processing. Repeating it changes nothing.',
    params: idParams,
    body: captureRequestSchema,
    response: captureSchema,
  },
  capture: {
    method: 'GET',
    path: '/v1/captures/:id',
    summary: 'One capture',
    params: idParams,
    response: captureSchema,
  },
  retryCapture: {
    method: 'POST',
    path: '/v1/captures/:id/retry',
    summary: 'Process a failed capture again',
    params: idParams,
    response: captureSchema,
  },
  deleteCapture: {
    method: 'DELETE',
    path: '/v1/captures/:id',
    summary: 'Delete a capture, and those of its files that no question or paper uses',
    params: idParams,
    response: emptyResponse,
  },
  gradeResult: {
    method: 'GET',
    path: '/v1/captures/:id/grade',
    summary: "A homework capture's marks",
    params: idParams,
    response: gradeResultSchema,
  },
  correctItem: {
    method: 'PATCH',
    path: '/v1/captures/:id/grade/items/:index',
    summary: "Correct an item's reading or verdict",
    params: idParams.extend({ index: z.coerce.number().int().min(0) }),
    body: itemCorrectionSchema,
    response: gradeResultSchema,
  },
  markItems: {
    method: 'PATCH',
    path: '/v1/captures/:id/grade/items',
    summary: 'Give several items the same verdict',
    params: idParams,
    body: z.object({ indexes: z.array(z.int().min(0)).max(MAX.questionsPerCapture), correct: z.boolean() }),
    response: gradeResultSchema,
  },
  applyAnswerKey: {
    method: 'PUT',
    path: '/v1/captures/:id/grade/key',
    summary: 'Mark against a typed key at once, or against an uploaded photo of one when it has been read',
    params: idParams,
    body: z.union([
      z.object({ text: textSchema(MAX.textLength) }),
      z.object({
        imageKey: mediaKeySchema,
        /** Only reads it, into `keyPhotoText`. */
        preview: z.boolean().optional(),
      }),
    ]),
    response: gradeResultSchema,
  },
  reportAnswer: {
    method: 'POST',
    path: '/v1/answer-reports',
    summary: "Tell the operator about a tutor's answer",
    body: z.object({
      reason: z.enum(REPORT_REASONS),
      question: textSchema(MAX.textLength),
      answer: textSchema(MAX.answerLength),
      explanation: textSchema(MAX.textLength),
    }),
    response: emptyResponse,
  },
} as const satisfies Record<string, Route>;
