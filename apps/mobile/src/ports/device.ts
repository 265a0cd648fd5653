export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Network {
  /** Calls back with the present state, then on each change. Returns a function that stops it. */
  watch(onChange: (online: boolean) => void): () => void;
}

export interface Device {
  /** BCP 47 tags, the preferred one first. */
  languages(): string[];
  timeZone(): string;
  /** The phone's own clock, which may be wrong. */
  nowMs(): number;
  openSettings(): Promise<void>;
}
