import { Directory, Paths } from 'expo-file-system';

/** Deletes the account export that an earlier version of the app can have left in the cache directory. */
export function deleteLegacyExports(): void {
  try {
    const directory = new Directory(Paths.cache, 'shared-files');
    if (directory.exists) {
      directory.delete();
    }
  } catch (error) {
    console.warn('Cannot delete the shared-files cache directory', error);
  }
}
