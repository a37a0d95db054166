import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from '@/services/sharing';
import { showToast } from '@/stores/toast';

/** Copies the text or downloads the file, because a desktop browser has no share sheet. */
export const browserSharing: Sharing = {
  async shareText(message) {
    await setStringAsync(message);
    showToast('Copied. On a phone, this opens the share sheet.');
  },
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
};
