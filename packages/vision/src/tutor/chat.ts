import { z } from 'zod';
import { jsonIn } from './reply.ts';

export interface TutorOptions {
  /** The llama.cpp or vLLM server, with or without `/v1`. */
  url: string;
  /** Needed only by a server that holds several models. */
  model?: string | undefined;
}

/** The tutor could not be reached, refused the request, or sent a reply that is of no use. */
export class TutorError extends Error {}

export interface Chat<Reply> {
  instructions: string;
  /** Sent as JSON, apart from the instructions, because it comes from a page that anyone may have written. */
  data: Record<string, string>;
  jpeg?: Buffer;
  schema: z.ZodType<Reply>;
  maxTokens: number;
}

const messageSchema = z.object({ content: z.string().nullish() });
const choiceSchema = z.object({ finish_reason: z.string().nullish(), message: messageSchema });
const completionSchema = z.object({ choices: z.array(choiceSchema) });

/** One turn of the OpenAI-compatible chat API. A server holds its model to only part of a schema, so all is checked here. */
export async function ask<Reply>({ url, model }: TutorOptions, chat: Chat<Reply>, signal: AbortSignal): Promise<Reply> {
  const jpegUrl = chat.jpeg && `data:image/jpeg;base64,${chat.jpeg.toString('base64')}`;
  const image = jpegUrl ? [{ type: 'image_url', image_url: { url: jpegUrl } }] : [];
  const format = { name: 'reply', strict: true, schema: z.toJSONSchema(chat.schema) };
  const response = await fetch(`${url.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    redirect: 'error',
    signal,
    body: JSON.stringify({
      model,
      messages: [
        { role: 'system', content: chat.instructions },
        { role: 'user', content: [...image, { type: 'text', text: JSON.stringify(chat.data) }] },
      ],
      response_format: { type: 'json_schema', json_schema: format },
      temperature: 0.2,
      max_tokens: chat.maxTokens,
      chat_template_kwargs: { enable_thinking: false },
    }),
  }).catch((cause: unknown) => {
    signal.throwIfAborted();
    throw new TutorError('The tutor could not be reached.', { cause });
  });

  const body: unknown = await response.json().catch(() => signal.throwIfAborted());
  if (!response.ok) throw new TutorError(`The tutor refused the request (HTTP ${response.status}).`);
  const choice = completionSchema.safeParse(body).data?.choices[0];
  if (choice?.finish_reason === 'length') throw new TutorError("The tutor's reply ran past its length limit.");
  const reply = chat.schema.safeParse(jsonIn(choice?.message.content ?? ''));
  if (!reply.success) throw new TutorError("The tutor's reply is not the JSON that was asked for.");
  return reply.data;
}
