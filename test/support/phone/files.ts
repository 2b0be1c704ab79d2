const CACHE = 'file:///app/cache/';

/** The file system and the two modules that leave photos in it. A photo is `{ width, height, exif }`. */
export function createFiles() {
  const files = new Map();
  const camera = { allowed: true, next: null };
  const under = (uri) => [...files.keys()].filter((known) => known.startsWith(uri));

  class Entry {
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {}
    get exists() {
      return under(this.uri).length > 0;
    }
    create() {}
    write(text) {
      files.set(this.uri, text);
    }
    delete() {
      for (const uri of under(this.uri)) files.delete(uri);
    }
  }

  function cache(folder, photo) {
    const uri = `${CACHE}${folder}/${files.size}.jpg`;
    files.set(uri, photo);
    return uri;
  }

  async function pick() {
    if (!camera.next) return { canceled: true, assets: null };
    return { canceled: false, assets: [{ uri: cache('ImagePicker', camera.next) }] };
  }

  function bitmap(pixels) {
    const saveAsync = async ({ format }) => ({
      uri: cache('ImageManipulator', pixels),
      base64: btoa(JSON.stringify({ ...pixels, format })),
    });
    return { ...pixels, saveAsync, release() {} };
  }

  function manipulate(uri) {
    const { width, height } = files.get(uri);
    let scale = 1;
    return {
      resize: (size) => (scale = size.width ? size.width / width : size.height / height),
      async renderAsync() {
        if (!width) throw new Error('Could not load the image');
        return bitmap({ width: Math.round(width * scale), height: Math.round(height * scale) });
      },
      release() {},
    };
  }

  const modules = {
    FileSystem: { cacheDirectory: CACHE, FileSystemFile: Entry, FileSystemDirectory: Entry },
    ExpoImageManipulator: { manipulate },
    ExponentImagePicker: {
      requestCameraPermissionsAsync: async () => ({ granted: camera.allowed }),
      launchCameraAsync: pick,
      launchImageLibraryAsync: pick,
    },
    ExpoSharing: { shareAsync: async () => {} },
  };
  return { modules, files, camera, cache };
}
