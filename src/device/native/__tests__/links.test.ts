import { Linking } from 'react-native';

import { links } from '../links';

it('passes the URL of a link event to the listener', () => {
  const listener = jest.fn();
  links.addUrlListener(listener);

  jest.mocked(Linking.addEventListener).mock.calls[0][1]({ url: 'farewing://t/abc' });

  expect(listener).toHaveBeenCalledWith('farewing://t/abc');
});
