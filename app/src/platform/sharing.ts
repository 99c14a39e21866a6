import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from './services';

const getExportDirectory = (): Directory => new Directory(Paths.cache, 'exports');

export const shareSheet: Sharing = {
  async text(message) {
    await Share.share({ message });
  },
  async file(name, json) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async deleteFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
