import { t } from 'i18next';

import type { Poll, PollOption } from '@/api/schema';
import { describeOffer } from '@/features/offers';
import { describeSearch } from '@/features/search';
import { formatDateRange, formatInstant } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

type PollItem = PollOption['item'];

/** The route or location, the dates and the party that the price of `item` covers. */
export function describeItemSearch(item: PollItem): string {
  if (item.kind === 'meetUp') {
    return t('polls:meetUp.total', { count: item.fare.originFares.length });
  }
  const { query } = item.snapshot;
  const { title, subtitle } = query.kind === 'flight' ? describeOffer(item.snapshot) : describeSearch(query);
  return joinDetails(title, subtitle);
}

/** Returns null when the options come from different searches. */
export function describeCommonSearch({ options }: Poll): string | null {
  const searches = [...new Set(options.map(option => describeItemSearch(option.item)))];
  return searches.length === 1 ? searches[0] : null;
}

export function formatItemLabel(item: PollItem): string {
  if (item.kind === 'meetUp') {
    const { destination, departureDate, returnDate } = item.fare;
    return joinDetails(destination.city, formatDateRange(departureDate, returnDate));
  }
  const { title, details } = describeOffer(item.snapshot);
  return joinDetails(title, details);
}

export function formatOwner({ isOwner, ownerName }: Pick<Poll, 'isOwner' | 'ownerName'>): string | null {
  return isOwner || ownerName === '' ? null : t('polls:from', { name: ownerName });
}

export function formatPollDetails(poll: Poll): string {
  const priceTimes = poll.options.map(option => Date.parse(option.pricedAt));
  return joinDetails(
    formatOwner(poll),
    t('polls:voteCount', { count: poll.voteCount }),
    priceTimes.length > 0 && t('polls:pricesAsOf', { time: formatInstant(Math.min(...priceTimes)) }),
  );
}

/** Returns undefined for an open poll, a tie, and a winner that the viewer cannot see. */
export function findSoleWinner(poll: Poll): PollOption | undefined {
  return poll.winnerCount === 1 ? poll.options.find(option => option.isWinner) : undefined;
}

export function describeResult(poll: Poll): string {
  if (poll.winnerCount === 0) {
    return t('polls:result.noVotes');
  }
  if (poll.winnerCount > 1) {
    return t('polls:result.tie', { count: poll.winnerCount });
  }
  const winner = findSoleWinner(poll);
  return winner
    ? t('polls:result.won', { winnerVoteCount: winner.voteCount, count: poll.voteCount })
    : t('polls:result.hidden');
}
