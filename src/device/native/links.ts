import { Linking } from 'react-native';

import type { IncomingLinks } from '../links';

export const links: IncomingLinks = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
};
