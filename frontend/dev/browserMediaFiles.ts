import type { MediaFiles } from '@/services/mediaFiles';

const CACHE_NAME = 'media';
const objectUrls = new Map<string, string>();

async function fetchThroughCache(mediaKey: string, url: string, headers: Record<string, string>): Promise<Response> {
  const cache = await caches.open(CACHE_NAME);
  const cachedResponse = await cache.match(`/${mediaKey}`);
  if (cachedResponse) return cachedResponse;
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  await cache.put(`/${mediaKey}`, response.clone());
  return response;
}

/** Stores media in the Cache API and exposes it through object URLs. */
export const browserMediaFiles: MediaFiles = {
  findUri: (mediaKey) => objectUrls.get(mediaKey),

  async download(mediaKey, url, headers) {
    const response = await fetchThroughCache(mediaKey, url, headers);
    const objectUrl = URL.createObjectURL(await response.blob());
    objectUrls.set(mediaKey, objectUrl);
    return objectUrl;
  },

  async listKeys() {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },

  async deleteFiles(mediaKeys) {
    const cache = await caches.open(CACHE_NAME);
    for (const mediaKey of mediaKeys) {
      objectUrls.delete(mediaKey);
      await cache.delete(`/${mediaKey}`);
    }
  },
};
