import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { LoadState } from '@/hooks/useLoadState';

import { ErrorCard } from './ErrorCard';
import { StackHeader } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { RowCardsSkeleton } from './RowCardsSkeleton';
import { Screen, ScreenBody, ScreenFooter } from './Screen';
import { StateCard } from './StateCard';

export interface SavedItemsScreenProps extends LoadState {
  onAdd: () => void;
  onSignIn: () => void;
  onBack: () => void;
}

interface SavedItemsViewProps extends SavedItemsScreenProps {
  title: string;
  icon: LucideIcon;
  addLabel: string;
  emptyState: { title: string; message: string };
  /** Undefined until the list has loaded. */
  itemCount?: number;
  children: ReactNode;
}

/** A screen that lists what an account has saved, with a button that adds to the list. */
export function SavedItemsView(props: SavedItemsViewProps) {
  const { isSignedIn, itemCount } = props;
  const showsItems = isSignedIn && Boolean(itemCount);
  return (
    <Screen>
      <StackHeader title={props.title} onBack={props.onBack} />
      {props.isOffline && itemCount !== undefined && <OfflineBanner cachedAt={props.cachedAt} />}
      <ScreenBody isRefreshing={props.isRefreshing} onRefresh={isSignedIn ? props.onRefresh : undefined}>
        {showsItems ? props.children : <Placeholder {...props} />}
      </ScreenBody>
      {showsItems && (
        <ScreenFooter>
          <Button label={props.addLabel} icon={Plus} onPress={props.onAdd} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function Placeholder({ icon, itemCount, error, ...props }: SavedItemsViewProps) {
  const { t } = useTranslation();
  if (!props.isSignedIn) {
    return (
      <StateCard
        icon={icon}
        title={t('sessionEnded.title')}
        message={t('sessionEnded.message')}
        action={{ label: t('signIn'), onPress: props.onSignIn }}
      />
    );
  }
  if (itemCount === 0) {
    return (
      <StateCard icon={icon} {...props.emptyState} action={{ label: props.addLabel, onPress: props.onAdd }} />
    );
  }
  return error ? <ErrorCard error={error} onRetry={props.onRefresh} /> : <RowCardsSkeleton rowCounts={[2]} />;
}
