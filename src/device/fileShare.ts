export interface FileShare {
  /** Opens the system's share sheet with a new file. Also resolves when the user dismisses it. */
  shareJsonFile(fileName: string, content: string): Promise<void>;
  /** Deletes the app's own copies, which must outlive the sheet because Android's receiver reads them later. */
  deleteSharedFiles(): void;
}
