import { DocumentDirectoryPath, exists, writeFile } from '@dr.pogodin/react-native-fs';
import * as Keychain from 'react-native-keychain';
import type { Secrets } from '../ports/index.ts';

const INSTALL_MARK = `${DocumentDirectoryPath}/installed`;

/** The iOS keychain outlives the app, and a new install must not start inside the last one's account. */
async function forgetEarlierInstall(): Promise<void> {
  if (await exists(INSTALL_MARK)) return;
  for (const service of await Keychain.getAllGenericPasswordServices())
    await Keychain.resetGenericPassword({ service });
  await writeFile(INSTALL_MARK, '1');
}

export function createPhoneSecrets(): Secrets {
  const ready = forgetEarlierInstall();
  return {
    async get(service) {
      await ready;
      const found = await Keychain.getGenericPassword({ service });
      return found ? found.password : null;
    },
    async set(service, value) {
      await ready;
      const stored = await Keychain.setGenericPassword(service, value, {
        service,
        // Uploads go on while the phone is locked, and never ask for a fingerprint.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!stored) throw new Error(`The keychain did not store ${service}`);
    },
    async remove(service) {
      await ready;
      await Keychain.resetGenericPassword({ service });
    },
  };
}
