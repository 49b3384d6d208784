import { showToast } from '@/components/common';
import type { Clipboard } from '@/device/clipboard';
import type { ShareSheet } from '@/device/share';

export const browserClipboard: Clipboard = {
  copyText: text => navigator.clipboard.writeText(text).catch(console.warn),
};

/** Copies the link, because most desktop browsers have no share sheet. */
export const browserShare: ShareSheet = {
  async shareLink({ url }) {
    browserClipboard.copyText(url);
    showToast('Link copied. A phone opens its share sheet here.');
  },
};
