import type { InferenceSession } from 'onnxruntime-node';

// ONNX Runtime reports usage to its maker on Linux unless this is set before the library loads.
process.env.ORT_DISABLE_TELEMETRY = '1';
export const ort = await import('onnxruntime-node');

/** Models run one after another, so a finished session's threads must sleep rather than spin. */
export function openModel(model: string | Uint8Array, threads: number): Promise<InferenceSession> {
  const options = {
    intraOpNumThreads: threads,
    interOpNumThreads: 1,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  };
  // The overloads take a path or bytes, but not their union.
  return ort.InferenceSession.create(model as Uint8Array, options);
}
