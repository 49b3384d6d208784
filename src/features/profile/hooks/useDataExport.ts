import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { useApi } from '@/api/ApiContext';
import { showErrorToast } from '@/components/common';

/** Has the browser download the account's ZIP archive, so that the app stores no copy. */
export function useDataExport() {
  const api = useApi();
  return useMutation({
    async mutationFn() {
      const { url } = await api.post('/account/export/link', {});
      await Linking.openURL(url);
    },
    onError: showErrorToast,
  });
}
