import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './file-sharing';

const FOLDER = 'shared';

export const expoFileSharing: FileSharing = {
  async share({ name, text, mimeType, uti }) {
    const file = new File(Paths.cache, FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: uti });
  },

  removeFiles() {
    const folder = new Directory(Paths.cache, FOLDER);
    if (folder.exists) folder.delete();
  },
};
