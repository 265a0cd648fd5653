import type { Context } from '../context.ts';
import type { Media } from '../media/media.ts';
import type { KeptQueries } from '../session/query-client.ts';
import type { Sheets } from '../sheets/service.ts';

/** The parts of a notebook that an archive is made from and goes into. */
export interface Archived {
  context: Context;
  media: Media;
  queries: KeptQueries;
  sheets: Sheets;
}
