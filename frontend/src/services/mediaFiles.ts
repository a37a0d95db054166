import { Directory, File, Paths } from 'expo-file-system';

/** Local copies of server media, by media key. The content of a key never changes. */
export interface MediaFiles {
  findUri(mediaKey: string): string | undefined;
  /** Resolves to the local URI. */
  download(mediaKey: string, url: string, headers: Record<string, string>): Promise<string>;
  listKeys(): Promise<string[]>;
  deleteFiles(mediaKeys: string[]): Promise<void>;
}

// The system may evict Paths.cache, and covers must stay available offline.
function getMediaDirectory(): Directory {
  return new Directory(Paths.document, 'media');
}

export const deviceMediaFiles: MediaFiles = {
  findUri(mediaKey) {
    const file = new File(getMediaDirectory(), mediaKey);
    return file.exists ? file.uri : undefined;
  },

  async download(mediaKey, url, headers) {
    // An interrupted download leaves a partial file on Android, so only complete files enter the media directory.
    const file = await File.downloadFileAsync(url, new File(Paths.cache, mediaKey), { headers, idempotent: true });
    const directory = getMediaDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, mediaKey);
    await file.move(destination);
    return destination.uri;
  },

  async listKeys() {
    const directory = getMediaDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  async deleteFiles(mediaKeys) {
    for (const mediaKey of mediaKeys) new File(getMediaDirectory(), mediaKey).delete();
  },
};
