import { PHOTO } from '@notebook/domain';
import { Image, Platform } from 'react-native';
import { Image as Compressor, getImageMetaData } from 'react-native-compressor';
import { Images } from 'react-native-nitro-image';
import { pathOf } from '../files/addresses.ts';
import { readBytes } from '../files/files.ts';
import type { ImageTools } from './images.ts';

export const phoneImageTools: ImageTools = {
  readBytes,
  uprightSize: (uri) => Image.getSize(uri),
  load: (uri) => Images.loadFromFileAsync(pathOf(uri)),
  // Without alpha, Android would keep only 16 bits a pixel.
  white: ({ width, height }) => Images.createBlankImageAsync(width, height, true, { r: 1, g: 1, b: 1 }),
  // iOS applies the tag whenever it draws an image. Android never does.
  orientationLeft: async (uri) => (Platform.OS === 'android' ? (await getImageMetaData(uri)).Orientation : 1),
  async shrink(uri) {
    // On iOS the compressor crashes the app over a file that UIKit cannot open. Opening one decodes nothing yet.
    if (Platform.OS === 'ios') (await phoneImageTools.load(uri)).dispose();
    return Compressor.compress(uri, {
      compressionMethod: 'auto',
      maxWidth: PHOTO.longestSidePx,
      maxHeight: PHOTO.longestSidePx,
      quality: PHOTO.jpegQuality / 100,
    });
  },
};
