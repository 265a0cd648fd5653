export type MathsReader = Record<string, never>;

export async function openMathsReader(_threads: number): Promise<MathsReader> {
  return {};
}
