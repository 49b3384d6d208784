export type { PollSource } from './candidates';
export { useCreatePoll } from './hooks/useCreatePoll';
export { CreatePollScreen } from './screens/CreatePollScreen';
export { PollScreen } from './screens/PollScreen';
export { PollsScreen } from './screens/PollsScreen';
