import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorCard, OfflineBanner, Screen, ScreenBody, StackHeader } from '@/components/common';
import { Column, Row, RowGroup, Skeleton, SkeletonBlock, SwitchRow, Text } from '@/components/ui';
import { SignedOutCard } from '@/features/auth';
import { radius, size } from '@/theme';

import { PLANNING_CATEGORIES, TRAVEL_CATEGORIES, type NotificationCategory } from '../categories';
import { PermissionNotice, type PermissionNoticeProps } from '../components/PermissionNotice';

const GROUPS = [
  { name: 'travelling', categories: TRAVEL_CATEGORIES },
  { name: 'planning', categories: PLANNING_CATEGORIES },
] as const;

interface NotificationSettingsViewProps {
  /** Undefined until the settings have loaded. */
  mutedCategories?: NotificationCategory[];
  error: Error | null;
  permissionNotice: PermissionNoticeProps | null;
  isSignedIn: boolean;
  isOffline: boolean;
  cachedAt: number;
  onBack: () => void;
  onChange: (category: NotificationCategory, isEnabled: boolean) => void;
  onRetry: () => void;
  onSignIn: () => void;
}

function SwitchRowsSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.skeletonRow}>
          <Column fill gap="sm">
            <SkeletonBlock width="40%" height={14} />
            <SkeletonBlock width="70%" height={10} />
          </Column>
          <SkeletonBlock width={44} height={24} borderRadius={radius.pill} />
        </Row>
      ))}
    </Skeleton>
  );
}

function SettingsContent(props: NotificationSettingsViewProps) {
  const { mutedCategories, error, permissionNotice, onChange } = props;
  const { t } = useTranslation('notifications');
  if (!props.isSignedIn) {
    return (
      <SignedOutCard
        icon={Bell}
        title={t('signedOut.title')}
        message={t('signedOut.message')}
        onSignIn={props.onSignIn}
      />
    );
  }
  if (error && !mutedCategories) {
    return <ErrorCard error={error} onRetry={props.onRetry} />;
  }
  return (
    <>
      {permissionNotice && <PermissionNotice {...permissionNotice} />}
      {GROUPS.map(({ name, categories }) => (
        <RowGroup key={name} title={t(`settings.${name}`)}>
          {mutedCategories ? (
            categories.map(category => (
              <SwitchRow
                key={category}
                title={t(`categories.${category}.name`)}
                subtitle={t(`categories.${category}.description`)}
                value={!mutedCategories.includes(category)}
                onChange={isEnabled => onChange(category, isEnabled)}
              />
            ))
          ) : (
            <SwitchRowsSkeleton rowCount={categories.length} />
          )}
        </RowGroup>
      ))}
      <Text variant="caption" color="caption">
        {t('settings.footnote')}
      </Text>
    </>
  );
}

export function NotificationSettingsView(props: NotificationSettingsViewProps) {
  const { t } = useTranslation('notifications');
  return (
    <Screen>
      <StackHeader title={t('settings.title')} onBack={props.onBack} />
      {props.isOffline && props.mutedCategories && <OfflineBanner cachedAt={props.cachedAt} />}
      <ScreenBody>
        <SettingsContent {...props} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeletonRow: { height: size.row } });
