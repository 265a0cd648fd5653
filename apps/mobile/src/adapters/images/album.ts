import { launchImageLibrary } from 'react-native-image-picker';
import type { Album } from '../../ports/index.ts';

/** Android's picker throws when asked for more. */
const MAX_SELECTION = 100;

/** The system's own picker, which needs no permission. */
export const phoneAlbum: Album = {
  async pick(limit) {
    // To the library, a limit of 0 means no limit.
    if (limit < 1) return [];
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: Math.min(limit, MAX_SELECTION),
      // Converts HEIC, which iOS would otherwise hand over under the name of a JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(errorMessage ?? `The album could not be opened (${errorCode})`);
    return assets.flatMap(({ uri }) => uri ?? []);
  },
};
