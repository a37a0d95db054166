import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface Sharing {
  shareText(message: string): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
}

export const deviceSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
