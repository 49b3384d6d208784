import Share from 'react-native-share';

import type { ShareSheet } from '../share';

export const share: ShareSheet = {
  async shareLink({ title, message, url }) {
    await Share.open({ title, subject: title, message, url, failOnCancel: false });
  },
};
