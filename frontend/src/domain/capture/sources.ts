import type { SourceKind } from '@/api/generated';

export const MAX_PAGE_COUNTS = { card: 4, scan: 20 };
export const MAX_VOICE_MINUTES = 10;
export const MAX_VIDEO_MINUTES = 15;
const MAX_VIDEO_MEGABYTES = 500;
const MAX_PHOTO_MEGAPIXELS = 64;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export const FREE_SOURCES: SourceKind[] = ['link', 'photo', 'manual'];
export const PREMIUM_SOURCES: SourceKind[] = ['card', 'voice', 'video', 'scan'];

/** Returns the text that refuses a video, or null. duration is in milliseconds. The server checks absent values. */
export function checkVideoLimits(video: { fileSize?: number; duration?: number | null }): string | null {
  const megabytes = Math.ceil((video.fileSize ?? 0) / BYTES_PER_MEGABYTE);
  if (megabytes > MAX_VIDEO_MEGABYTES) {
    return `That video is ${megabytes} MB. Trim it to ${MAX_VIDEO_MEGABYTES} MB or less and try again.`;
  }
  if ((video.duration ?? 0) > MAX_VIDEO_MINUTES * 60_000) {
    return `That video is longer than ${MAX_VIDEO_MINUTES} minutes. Trim it and try again.`;
  }
  return null;
}

/** Returns the text that refuses a photo too large to decode, or null. */
export function checkPhotoLimits({ width, height }: { width: number; height: number }): string | null {
  if (width * height <= MAX_PHOTO_MEGAPIXELS * 1_000_000) return null;
  return `That photo is larger than ${MAX_PHOTO_MEGAPIXELS} megapixels. Choose a smaller one.`;
}
