import type { SharedLink, ShareSheet } from '@/device/share';

export function createFakeShare(): ShareSheet & { sharedLinks: SharedLink[] } {
  const sharedLinks: SharedLink[] = [];
  return {
    sharedLinks,
    async shareLink(link) {
      sharedLinks.push(link);
    },
  };
}
