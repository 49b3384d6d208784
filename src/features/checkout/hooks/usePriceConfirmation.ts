import { useRef, useState } from 'react';

import { useApi } from '@/api/ApiContext';
import { ApiError, hasErrorCode } from '@/api/errors';
import type { Quote } from '@/api/schema';

import { findPriceChange, type PriceChange } from '../priceChange';

export interface PriceConfirmation {
  /** The latest quote. */
  quote: Quote;
  checkedAt: number;
  /** Set while a changed price awaits the user's answer. */
  priceChange: PriceChange | null;
  isBusy: boolean;
  error: Error | null;
  /** The action failed without an answer, so it may have taken effect. */
  isUnanswered: boolean;
  start: () => void;
  acceptChange: () => void;
  dismissChange: () => void;
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}

/** Quotes the offer again on `start`, and calls `action` only with a quote whose price the user has agreed to. */
export function usePriceConfirmation(
  openingQuote: Quote,
  action: (quote: Quote) => Promise<void> | void,
): PriceConfirmation {
  const api = useApi();
  const [latest, setLatest] = useState(() => ({ quote: openingQuote, checkedAt: Date.now() }));
  const [priceChange, setPriceChange] = useState<PriceChange | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const [isUnanswered, setIsUnanswered] = useState(false);
  // A second tap can arrive before `isBusy` has rendered.
  const isRunningRef = useRef(false);

  async function runExclusively(step: () => Promise<void>) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setError(null);
    setPriceChange(null);
    await step().catch(setError);
    isRunningRef.current = false;
    setIsBusy(false);
  }

  async function runAction(quote: Quote) {
    try {
      await action(quote);
    } catch (actionError) {
      setIsUnanswered(!isRefusal(actionError));
      throw actionError;
    }
  }

  async function runWithNewQuote() {
    const quote = await api.post('/bookings/quote', { body: { quoteId: latest.quote.id } });
    const change = findPriceChange(latest.quote, quote);
    setLatest({ quote, checkedAt: Date.now() });
    setPriceChange(change);
    if (!change) {
      await runAction(quote);
    }
  }

  async function runWithAgreedQuote() {
    try {
      await runAction(latest.quote);
    } catch (actionError) {
      if (!hasErrorCode(actionError, 'quote_expired')) {
        throw actionError;
      }
      await runWithNewQuote();
    }
  }

  return {
    ...latest,
    priceChange,
    isBusy,
    error,
    isUnanswered,
    // A retry must not quote first: the unanswered booking may itself have taken the last seat.
    start: () => runExclusively(isUnanswered ? runWithAgreedQuote : runWithNewQuote),
    acceptChange: () => runExclusively(runWithAgreedQuote),
    dismissChange: () => setPriceChange(null),
  };
}
