export interface SharedLink {
  /** The subject, where the receiving app has one. */
  title: string;
  message: string;
  url: string;
}

export interface ShareSheet {
  /** Opens the system's share sheet. Also resolves when the user dismisses it. */
  shareLink(link: SharedLink): Promise<void>;
}
