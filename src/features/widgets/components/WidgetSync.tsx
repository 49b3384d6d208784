import { partialMatchKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { buildPersistedKey } from '@/api/persistedQueries';
import { useAccountId } from '@/api/session';
import { useDevice } from '@/device/DeviceContext';

import { publishWidgetSnapshot } from '../publishSnapshot';

/** Updates the widgets at start-up and whenever the account's persisted data changes. */
export function WidgetSync() {
  const queryClient = useQueryClient();
  const services = useDevice();
  const accountId = useAccountId();

  useEffect(() => {
    function updateWidgets() {
      publishWidgetSnapshot({ queryClient, services }).catch(error =>
        console.warn('Cannot publish the widget snapshot', error),
      );
    }

    updateWidgets();
    return queryClient.getQueryCache().subscribe(event => {
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if (hasNewData && partialMatchKey(event.query.queryKey, buildPersistedKey(accountId))) {
        updateWidgets();
      }
    });
  }, [accountId, queryClient, services]);

  return null;
}
