import type { IncomingLinks } from '@/device/links';

export function createFakeLinks(
  initialUrl: string | null = null,
): IncomingLinks & { receiveUrl(url: string): void } {
  const listeners = new Set<(url: string) => void>();
  return {
    getInitialUrl: async () => initialUrl,
    addUrlListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveUrl: url => listeners.forEach(listener => listener(url)),
  };
}
