import type { FileShare } from '@/device/fileShare';

/** Downloads the file. */
export const browserFileShare: FileShare = {
  async shareJsonFile(fileName, content) {
    const link = document.createElement('a');
    link.href = `data:application/json,${encodeURIComponent(content)}`;
    link.download = fileName;
    link.click();
  },
  deleteSharedFiles() {},
};
