import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import type { FileShare } from '../fileShare';

const DIRECTORY_NAME = 'shared-files';

export const fileShare: FileShare = {
  async shareJsonFile(fileName, content) {
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await Share.open({ url: file.uri, type: 'application/json', failOnCancel: false });
  },
  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  },
};
