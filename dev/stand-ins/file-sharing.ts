import { Platform } from 'react-native';

import type { FileSharing } from '@/shared/services/file-sharing';
import { expoFileSharing } from '@/shared/services/file-sharing/expo-file-sharing';

const browserDownload: FileSharing = {
  share({ name, text, mimeType }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
    link.download = name;
    return Promise.resolve(link.click());
  },
  removeFiles: () => undefined,
};

export const devFileSharing = Platform.OS === 'web' ? browserDownload : expoFileSharing;
