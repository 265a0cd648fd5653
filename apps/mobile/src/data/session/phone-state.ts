import { idSchema, languageSchema } from '@notebook/domain';
import { strFromU8, strToU8 } from 'fflate';
import pLimit from 'p-limit';
import { BehaviorSubject } from 'rxjs';
import { z } from 'zod';
import type { Files } from '../../ports/files.ts';
import { newId } from '../ids.ts';

const FOLDER = 'phone';
const pathOf = (generation: number): string => `${FOLDER}/${generation}.json`;

const savedSchema = z.object({
  version: z.literal(1),
  introSeen: z.boolean(),
  language: languageSchema.nullable(),
  clockOffsetMs: z.number(),
  session: z.enum(['signed-out', 'guest', 'signed-in']),
  /** Names the database and the folder of files in use. */
  notebookId: idSchema,
  /** The account that the notebook belongs to. Setting it is all that a guest's merge writes. */
  owner: z.object({ userId: idSchema, timeZone: z.string() }).nullable(),
  tokenIssuedMs: z.number(),
  /** Notebooks whose wipe has begun. The next start finishes it. */
  discarded: z.array(idSchema),
  /** A guest's notebook that did not join the account. Signing out returns to it. */
  guestNotebookId: idSchema.nullable().default(null),
  accountDeleted: z.boolean().default(false),
});
export type SavedPhoneState = z.infer<typeof savedSchema>;

/**
 * What the phone knows before any notebook is open. iOS cannot replace a file in one step, so each save writes a file
 * with the next number and only then removes the last.
 */
export class PhoneState {
  /** Changes only once the change is on disk. */
  readonly saved: BehaviorSubject<SavedPhoneState>;
  private readonly files: Files;
  private readonly inTurn = pLimit(1);
  private generation: number;

  private constructor(files: Files, generation: number, state: SavedPhoneState) {
    this.generation = generation;
    this.files = files;
    this.saved = new BehaviorSubject(state);
  }

  static async open(files: Files): Promise<PhoneState> {
    const numbers = (await files.list(FOLDER)).map(
      ({ path }) => Number.parseInt(path.slice(FOLDER.length + 1), 10) || 0,
    );
    const generation = Math.max(0, ...numbers);
    const uri = await files.locate(pathOf(generation));
    if (uri) {
      const json = strFromU8(await (await files.open(uri)).read(), true);
      return new PhoneState(files, generation, savedSchema.parse(JSON.parse(json)));
    }
    const phone = new PhoneState(files, generation, {
      version: 1,
      introSeen: false,
      language: null,
      clockOffsetMs: 0,
      session: 'signed-out',
      notebookId: newId(),
      owner: null,
      tokenIssuedMs: 0,
      discarded: [],
      guestNotebookId: null,
      accountDeleted: false,
    });
    await phone.save({});
    return phone;
  }

  save(change: Partial<SavedPhoneState>): Promise<void> {
    return this.inTurn(async () => {
      const next = savedSchema.parse({ ...this.saved.value, ...change });
      await this.files.write(pathOf(this.generation + 1), (append) => append(strToU8(JSON.stringify(next))));
      await this.files.remove(pathOf(this.generation++)).catch(console.error);
      this.saved.next(next);
    });
  }

  settled(): Promise<void> {
    return this.inTurn(() => {});
  }
}
