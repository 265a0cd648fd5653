import { copyFile, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import ShareSheet from 'react-native-share';
import type { DocumentPicker, Pdf, Share } from '../ports/index.ts';
import { withDeadline } from './deadline.ts';
import { pathOf, safeFileName, uriOf } from './files/addresses.ts';
import type { Scratch } from './files/scratch.ts';

/** In points. Left alone, the library prints on US Letter, padded and beige. */
const WHITE_A4 = { width: 595, height: 842, padding: 0, bgColor: '#FFFFFF', shouldPrintBackgrounds: true };
/** iOS never answers if its web view dies. */
const PRINT_TIMEOUT_MS = 120_000;

export function createPhonePdf(): Pdf {
  // The library has one web view: a second job is refused on Android and takes the first one's place on iOS.
  const oneAtATime = pLimit(1);
  return {
    async render(html) {
      const { filePath } = await oneAtATime(() => withDeadline(generatePDF({ html, ...WHITE_A4 }), PRINT_TIMEOUT_MS));
      return uriOf(filePath);
    },
  };
}

export function createPhoneShare(cache: Scratch): Share {
  return {
    async file({ uri, name, mimeType }) {
      // The receiver sees the file's own name, and may read it after the sheet has closed.
      const folder = await cache();
      const copy = `${folder}/${safeFileName(name)}`;
      await mkdir(folder);
      await copyFile(pathOf(uri), copy);
      await ShareSheet.open({ url: uriOf(copy), type: mimeType, failOnCancel: false });
    },
  };
}

/** Android's chat apps and file managers label a ZIP in several ways. */
const ZIP_TYPES =
  Platform.OS === 'android' ? [types.zip, 'application/x-zip-compressed', 'application/octet-stream'] : [types.zip];

export function createPhoneDocumentPicker(cache: Scratch): DocumentPicker {
  return {
    async pick(kind) {
      try {
        const [{ uri }] = await pick({ type: kind === 'zip' ? ZIP_TYPES : [types.pdf] });
        const [copy] = await keepLocalCopy({
          files: [{ uri, fileName: `picked.${kind}` }],
          destination: 'cachesDirectory',
        });
        if (copy.status === 'error') throw new Error(copy.copyError);
        const path = await cache();
        await moveFile(pathOf(copy.localUri), path);
        return uriOf(path);
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
        throw error;
      }
    },
  };
}
