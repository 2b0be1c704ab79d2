import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoSource } from './photo-source';
import { pickPhoto } from './pick-photo';

const COPY_FOLDERS = ['ImagePicker', 'ImageManipulator'];

/** Only ever deletes inside the app's own cache, so a gallery original is out of reach. */
function deleteCopies(uris: string[] = []): void {
  const folders = COPY_FOLDERS.map((name) => new Directory(Paths.cache, name));
  const files = uris.filter((uri) => uri.startsWith(Paths.cache.uri)).map((uri) => new File(uri));
  for (const copy of [...files, ...folders]) {
    try {
      if (copy.exists) copy.delete();
    } catch {
      // A file that is still in use goes with the next sweep.
    }
  }
}

export const expoPhotoSource: PhotoSource = {
  pick(origin) {
    const copies: string[] = [];
    return pickPhoto(origin, (uri) => copies.push(uri)).finally(() => deleteCopies(copies));
  },
  sweep: () => deleteCopies(),
};
