import type { Clipboard } from '@/device/clipboard';

export function createFakeClipboard(): Clipboard & { copiedTexts: string[] } {
  const copiedTexts: string[] = [];
  return { copiedTexts, copyText: text => copiedTexts.push(text) };
}
