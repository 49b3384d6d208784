import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { getAccountId } from '@/api/session';
import { showErrorToast } from '@/components/common';
import { useDevice } from '@/device/DeviceContext';

export function useDataExport() {
  const api = useApi();
  const { fileShare } = useDevice();
  return useMutation({
    mutationFn: async () => {
      const accountId = getAccountId();
      const accountExport = await api.get('/account/export', {});
      // After a sign-out, nothing would delete the file.
      if (accountId === getAccountId()) {
        await fileShare.shareJsonFile('farewing-data.json', JSON.stringify(accountExport, null, 2));
      }
    },
    onError: showErrorToast,
  });
}
