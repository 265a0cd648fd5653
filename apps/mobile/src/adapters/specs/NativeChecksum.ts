// React Native generates the base class of `native/NativeChecksum.cpp` from this file.
import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  // biome-ignore lint/complexity/noBannedTypes: the generator has no other type for an ArrayBuffer.
  crc32(buffer: Object, offset: number, length: number, before: number): number;
}

export const NativeChecksum = TurboModuleRegistry.getEnforcing<Spec>('NativeChecksum');
