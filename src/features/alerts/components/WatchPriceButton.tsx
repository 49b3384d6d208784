import type { AlertRequest } from '@/api/schema';
import type { SearchCriteria } from '@/features/search';

import { buildWatchRequest } from '../alertSearches';
import { useWatchPrice } from '../hooks/useWatchPrice';
import { AlertLimitDialog } from './AlertLimitDialog';
import { WatchPriceButtonView, type WatchPricePlacement } from './WatchPriceButton.view';

/** Renders nothing for a search that no alert can watch. */
export function WatchPriceButton({
  criteria,
  placement,
}: {
  criteria: SearchCriteria;
  placement: WatchPricePlacement;
}) {
  const request = buildWatchRequest(criteria);
  return request && <WatchRequestButton request={request} placement={placement} />;
}

function WatchRequestButton({
  request,
  placement,
}: {
  request: AlertRequest;
  placement: WatchPricePlacement;
}) {
  const { dialogProps, handlePress, ...state } = useWatchPrice(request);
  return (
    <>
      <WatchPriceButtonView {...state} placement={placement} onPress={handlePress} />
      <AlertLimitDialog {...dialogProps} />
    </>
  );
}
