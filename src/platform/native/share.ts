import NativeShare from 'react-native-share';

import type { Share } from '../share';

export const share: Share = {
  async shareFile({ uri, mimeType, title }) {
    await NativeShare.open({
      url: uri,
      type: mimeType,
      title,
      failOnCancel: false,
    });
  },
};
