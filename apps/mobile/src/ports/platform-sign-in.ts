import type { PlatformCredential } from '@notebook/domain';
import type { ComponentType } from 'react';

export interface PlatformSignIn {
  provider: PlatformCredential['provider'];
  /** False on a phone that lacks the service, or in a build that has not set it up. */
  isAvailable(): Promise<boolean>;
  /** Null if the user cancels. */
  signIn(): Promise<PlatformCredential | null>;
  /** The provider's own button, which its brand rules ask for. */
  Button: ComponentType<{ onPress(): void; dark: boolean }>;
}
