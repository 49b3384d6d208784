import { useIsOffline } from '@/api/connectivity';
import { useIsSignedIn } from '@/api/session';
import type { RootScreenProps } from '@/navigation/routes';

import { usePermissionNotice } from '../components/PermissionNotice';
import {
  useNotificationSettings,
  useOptimisticMutedCategories,
  useUpdateCategory,
} from '../hooks/useNotificationSettings';
import { NotificationSettingsView } from './NotificationSettingsScreen.view';

export function NotificationSettingsScreen({ navigation }: RootScreenProps<'NotificationSettings'>) {
  const settings = useNotificationSettings();
  const mutedCategories = useOptimisticMutedCategories(settings.data?.mutedCategories);
  const updateCategory = useUpdateCategory();
  const permissionNotice = usePermissionNotice();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  return (
    <NotificationSettingsView
      mutedCategories={mutedCategories}
      error={settings.error}
      permissionNotice={permissionNotice}
      isSignedIn={isSignedIn}
      isOffline={isOffline}
      cachedAt={settings.dataUpdatedAt}
      onBack={navigation.goBack}
      onChange={(category, isEnabled) => updateCategory.mutate({ category, isEnabled })}
      onRetry={settings.refetch}
      onSignIn={() => navigation.navigate('SignIn')}
    />
  );
}
