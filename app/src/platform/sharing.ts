import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from './services';

export const shareSheet: Sharing = {
  async text(message) {
    await Share.share({ message });
  },
  async file(name, json) {
    const file = new File(Paths.cache, name);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
