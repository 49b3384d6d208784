import type { Poll, PollOption, PollSelection } from '@/api/schema';

import { buildQuote } from '../fixtures/checkout';
import { findOfferSnapshot } from '../fixtures/offerSnapshots';
import { applyVote, buildPoll, buildPollOption, meetUpPoll, summarizePoll } from '../fixtures/polls';
import { requireFound, type Handlers } from './handlers';

function buildOptions({ offerIds = [], meetUp }: PollSelection): PollOption[] {
  return [
    ...offerIds.map(offerId => buildPollOption(findOfferSnapshot(offerId)!)),
    ...meetUpPoll.options.filter(option => meetUp?.destinations.includes(option.id)),
  ];
}

export function createPollHandlers(initialPolls: Poll[] = []): Handlers {
  const pollsByToken = new Map(initialPolls.map(poll => [poll.token, poll]));

  function requirePoll(token: string): Poll {
    return requireFound(pollsByToken.get(token), 'This poll was deleted, or its link is incomplete.');
  }

  function savePoll(fields: Parameters<typeof buildPoll>[0]): Poll {
    pollsByToken.set(fields.token, buildPoll(fields));
    return requirePoll(fields.token);
  }

  return {
    'get /polls': () => Array.from(pollsByToken.values(), summarizePoll),
    'post /polls': ({ body }) =>
      savePoll({ token: 'created', title: body.title, options: buildOptions(body) }),
    'get /polls/{token}': ({ path }) => requirePoll(path.token),
    'delete /polls/{token}': ({ path }) => {
      pollsByToken.delete(path.token);
    },
    'post /polls/{token}/options': ({ path, body }) => {
      const poll = requirePoll(path.token);
      return savePoll({ ...poll, options: [...poll.options, ...buildOptions(body)] });
    },
    'put /polls/{token}/vote': ({ path, body }) =>
      savePoll(applyVote(requirePoll(path.token), body.optionId)),
    'delete /polls/{token}/vote': ({ path }) => savePoll(applyVote(requirePoll(path.token), null)),
    'post /polls/{token}/close': ({ path }) => savePoll({ ...requirePoll(path.token), isClosed: true }),
    // In the fixtures, an option has the id of its offer.
    'post /polls/{token}/options/{optionId}/quote': ({ path }) =>
      buildQuote({ snapshot: findOfferSnapshot(path.optionId)! }),
  };
}
