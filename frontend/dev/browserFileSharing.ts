import type { FileSharing } from '@/services/fileSharing';

/** Downloads the file, because a browser has no share sheet for it. */
export const browserFileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
};
