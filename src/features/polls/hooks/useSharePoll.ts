import { useTranslation } from 'react-i18next';

import type { Poll } from '@/api/schema';
import { showErrorToast } from '@/components/common';
import { useDevice } from '@/device/DeviceContext';

export function useSharePoll(): (poll: Poll) => void {
  const { t } = useTranslation('polls');
  const { share } = useDevice();
  return function sharePoll({ title, url, isClosed }) {
    const message = t(isClosed ? 'shareResultMessage' : 'shareMessage', { title });
    share.shareLink({ title, message, url }).catch(showErrorToast);
  };
}
