/** The links with which the system opens the app. */
export interface IncomingLinks {
  getInitialUrl(): Promise<string | null>;
  /** Returns a function that removes the listener. */
  addUrlListener(listener: (url: string) => void): () => void;
}
