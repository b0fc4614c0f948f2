import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

/** The phone's own screens. */
export interface SystemScreens {
  openSettings: () => Promise<void>;
  shareJson: (fileName: string, json: string) => Promise<void>;
}

export const phoneSystemScreens: SystemScreens = {
  openSettings: () => Linking.openSettings(),
  async shareJson(fileName, json) {
    // The other app may read it later. This folder is emptied at the next start and on signing out.
    const file = new File(Paths.cache, 'arriving', fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
