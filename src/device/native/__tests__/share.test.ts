import Share from 'react-native-share';

import { share } from '../share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('opens the share sheet without treating a dismissal as a failure', async () => {
  await share.shareLink({ title: 'Rome', message: 'My trip', url: 'https://farewing.test/t/abc' });

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'https://farewing.test/t/abc', failOnCancel: false }),
  );
});
