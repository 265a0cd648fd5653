import { z } from 'zod';
import { idSchema } from '../primitives.ts';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Needs no bearer token. */
  open?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export type RouteInput<R extends Route> = {
  [Part in keyof R & ('params' | 'query' | 'body')]: z.output<R[Part]>;
};
export type RouteOutput<R extends Route> = z.output<R['response']>;

export const idParams = z.object({ id: idSchema });
export const emptyResponse = z.object({});
