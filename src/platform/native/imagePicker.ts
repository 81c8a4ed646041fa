import { launchImageLibrary } from 'react-native-image-picker';

import type { ImagePicker } from '../imagePicker';

const MAX_DIMENSION_PIXELS = 2048;

export const imagePicker: ImagePicker = {
  async pickImages(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // iOS converts HEIC to JPEG only when all of these options are set.
      assetRepresentationMode: 'compatible',
      quality: 0.8,
      maxWidth: MAX_DIMENSION_PIXELS,
      maxHeight: MAX_DIMENSION_PIXELS,
    });
    if (errorCode) {
      throw new Error(`image picker failed with ${errorCode}: ${errorMessage}`);
    }
    // Android before version 13 ignores `selectionLimit`.
    return assets
      .slice(0, maxCount)
      .flatMap(({ uri, fileName, type, fileSize }) =>
        uri
          ? [
              {
                uri,
                name: fileName ?? 'photo.jpg',
                mimeType: type ?? 'image/jpeg',
                byteCount: fileSize ?? null,
              },
            ]
          : [],
      );
  },
};
