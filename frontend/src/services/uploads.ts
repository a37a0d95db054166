import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

export interface UploadRequest {
  fileName: string;
  url: string;
  fieldName: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  /** Receives the sent fraction of the file, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Keeps files that await upload across restarts, and streams them from disk. */
export interface Uploads {
  /** Copies a temporary file to persistent storage and resolves to its file name there. */
  storeFile(uri: string): Promise<string>;
  /** Posts a stored file as multipart form data. Resolves for every HTTP status and rejects without a response. */
  sendFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

// Callers hold file names and not URIs, because iOS changes the container's path when the app is updated.
function getUploadDirectory(): Directory {
  const directory = new Directory(Paths.document, 'uploads');
  directory.create({ idempotent: true });
  return directory;
}

export const deviceUploads: Uploads = {
  async storeFile(uri) {
    const source = new File(uri);
    const fileName = randomUUID() + source.extension;
    await source.copy(new File(getUploadDirectory(), fileName));
    return fileName;
  },
  sendFile({ fileName, url, onProgress, ...options }) {
    return new File(getUploadDirectory(), fileName).upload(url, {
      ...options,
      uploadType: UploadType.MULTIPART,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
  },
  async deleteFile(fileName) {
    const file = new File(getUploadDirectory(), fileName);
    if (file.exists) file.delete();
  },
  async deleteAllFiles() {
    getUploadDirectory().delete();
  },
};
