import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import type { Uploads } from '@/services/uploads';

const CACHE_NAME = 'uploads';

/** Keeps the files in Cache Storage, so that they survive a reload as they survive a restart on a phone. */
export const browserUploads: Uploads = {
  async storeFile(uri) {
    const fileName = `/${randomUUID()}`;
    const cache = await caches.open(CACHE_NAME);
    const source = await fetch(uri);
    await cache.put(fileName, new Response(await source.blob()));
    return fileName;
  },
  async sendFile({ fileName, url, fieldName, headers, signal, onProgress }) {
    const stored = await caches.match(fileName, { cacheName: CACHE_NAME });
    if (!stored) throw new Error(`Stored file ${fileName} does not exist`);
    const { status, data } = await axios.postForm<string>(
      url,
      { [fieldName]: await stored.blob() },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      },
    );
    return { status, body: data };
  },
  async deleteFile(fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(fileName);
  },
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
