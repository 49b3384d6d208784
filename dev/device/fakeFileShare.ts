import type { FileShare } from '@/device/fileShare';

export function createFakeFileShare(): FileShare & { contentsByName: Map<string, string> } {
  const contentsByName = new Map<string, string>();
  return {
    contentsByName,
    async shareJsonFile(fileName, content) {
      contentsByName.set(fileName, content);
    },
    deleteSharedFiles: () => contentsByName.clear(),
  };
}
