export type { PollSource } from './candidates';
export { DEFAULT_DESTINATION_COUNT } from './hooks/useCandidates';
export { useCreatePoll } from './hooks/useCreatePoll';
export { CreatePollScreen } from './screens/CreatePollScreen';
export { PollScreen } from './screens/PollScreen';
export { PollsScreen } from './screens/PollsScreen';
