import { DAY_MS } from '@notebook/domain';
import pLimit from 'p-limit';
import { BehaviorSubject, merge } from 'rxjs';
import type { Secrets } from '../../ports/device.ts';
import type { Context } from '../context.ts';
import { Chore } from '../support/chore.ts';
import type { Credentials } from './api-client.ts';
import type { PhoneState } from './phone-state.ts';

const RENEW_AFTER_MS = DAY_MS;

/** Each notebook has a secret of its own, so no crash can pair one account's token with another's records. */
export function tokenName(notebookId: string): string {
  return `session-${notebookId}`;
}

/** The bearer token of the notebook in use. */
export class Token implements Credentials {
  readonly current = new BehaviorSubject<string | null>(null);
  private readonly secrets: Secrets;
  private readonly phone: PhoneState;
  private readonly inTurn = pLimit(1);

  constructor(secrets: Secrets, phone: PhoneState) {
    this.secrets = secrets;
    this.phone = phone;
  }

  /** A phone restored from a backup has its records but no readable token, and asks for sign-in as after an expiry. */
  async load(): Promise<void> {
    const { session, notebookId } = this.phone.saved.value;
    if (session === 'signed-in') this.current.next(await this.secrets.get(tokenName(notebookId)).catch(() => null));
  }

  token(): string | null {
    return this.current.value;
  }

  onRefused(token: string): void {
    if (token !== this.current.value) return;
    const name = tokenName(this.phone.saved.value.notebookId);
    this.current.next(null);
    this.inTurn(() => this.secrets.remove(name)).catch(console.error);
  }

  store(notebookId: string, token: string): Promise<void> {
    return this.inTurn(() => this.secrets.set(tokenName(notebookId), token));
  }

  /** Trades the token for a fresh one each day that the app is used. */
  keepRenewing({ notebookId, api, clock, link, reconnected, lifetime }: Context): void {
    const renewal = new Chore(lifetime, async () => {
      const old = this.current.value;
      const ageMs = Math.abs(clock.nowMs() - this.phone.saved.value.tokenIssuedMs);
      if (link.value !== 'connected' || ageMs < RENEW_AFTER_MS) return;
      const { token } = await api.renewSession();
      if (this.current.value !== old) return;
      this.current.next(token);
      await this.store(notebookId, token);
      await this.phone.save({ tokenIssuedMs: clock.nowMs() });
    });
    lifetime.add(merge(reconnected, clock.ticks).subscribe(() => renewal.run()));
  }
}
