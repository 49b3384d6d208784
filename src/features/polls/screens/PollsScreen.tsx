import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { usePollList } from '../hooks/pollQueries';
import { PollsScreenView } from './PollsScreen.view';

export function PollsScreen({ navigation }: RootScreenProps<'Polls'>) {
  const [polls, loadState] = useLoadState(usePollList());
  return (
    <PollsScreenView
      {...loadState}
      polls={polls}
      onOpenPoll={token => navigation.navigate('Poll', { token })}
      onSearch={() => navigation.popTo('Tabs', { screen: 'Search' })}
      onSignIn={() => navigation.navigate('SignIn')}
      onBack={navigation.goBack}
    />
  );
}
