import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { SessionAccount } from '@/api/session';
import { Notice, OfflineBanner, Screen, ScreenBody, TabHeader } from '@/components/common';
import { LinkRow, ListRow, RowGroup } from '@/components/ui';
import { SignedOutCard } from '@/features/auth';
import { CardsRow } from '@/features/checkout';
import { MailProfileRows } from '@/features/mail-import';
import { NotificationSettingsRow } from '@/features/notifications';
import { useTheme } from '@/theme';

import { AccountSummary } from '../components/AccountSummary';
import { styles } from './ProfileScreen.styles';

type LinkedScreenName = 'SignIn' | 'Travellers' | 'Cards' | 'NotificationSettings' | 'Polls' | 'Credits';

interface ProfileScreenViewProps {
  account: SessionAccount | null;
  isSignedIn: boolean;
  isOffline: boolean;
  currency: string;
  travellerCount?: number;
  isExporting: boolean;
  onOpenScreen: (name: LinkedScreenName) => void;
  onEditName: () => void;
  onChooseCurrency: () => void;
  onOpenPrivacyPolicy: () => void;
  onExport: () => void;
  onSignOut: () => void;
  onDeleteAccount: () => void;
}

export function ProfileScreenView(props: ProfileScreenViewProps) {
  const { t } = useTranslation(['profile', 'common', 'polls']);
  const { account, isSignedIn, onOpenScreen } = props;
  const openSignIn = () => onOpenScreen('SignIn');
  return (
    <Screen>
      <TabHeader title={t('common:tabs.Profile')} />
      {props.isOffline && <OfflineBanner />}
      <ScreenBody contentContainerStyle={account && styles.attachedBody}>
        {account ? (
          <RowGroup>
            <AccountSummary account={account} onPress={isSignedIn ? props.onEditName : openSignIn} />
          </RowGroup>
        ) : (
          <SignedOutCard
            icon={UserRound}
            title={t('guest.title')}
            message={t('guest.message')}
            onSignIn={openSignIn}
          />
        )}
        {account && !isSignedIn && (
          <Notice
            icon={Clock}
            message={t('expired')}
            action={{ label: t('common:signIn'), onPress: openSignIn }}
          />
        )}
        <RowGroup title={t('groups.booking')}>
          {isSignedIn && (
            <LinkRow
              title={t('travellers')}
              value={props.travellerCount === 0 ? t('none') : props.travellerCount?.toString()}
              onPress={() => onOpenScreen('Travellers')}
            />
          )}
          {isSignedIn && <CardsRow onPress={() => onOpenScreen('Cards')} />}
          {isSignedIn && <LinkRow title={t('polls:list.title')} onPress={() => onOpenScreen('Polls')} />}
          <LinkRow title={t('currency')} value={props.currency} onPress={props.onChooseCurrency} />
        </RowGroup>
        {isSignedIn && (
          <RowGroup title={t('common:tabs.Trips')}>
            <MailProfileRows />
            <NotificationSettingsRow onPress={() => onOpenScreen('NotificationSettings')} />
          </RowGroup>
        )}
        <AccountRows {...props} />
      </ScreenBody>
    </Screen>
  );
}

function AccountRows(props: ProfileScreenViewProps) {
  const { t } = useTranslation('profile');
  return (
    <RowGroup>
      <LinkRow title={t('privacyPolicy')} onPress={props.onOpenPrivacyPolicy} />
      <LinkRow title={t('credits.title')} onPress={() => props.onOpenScreen('Credits')} />
      {props.isSignedIn && <ExportRow {...props} />}
      {props.account && <ListRow title={t('signOut.action')} onPress={props.onSignOut} />}
      {props.isSignedIn && (
        <ListRow title={t('delete.action')} titleColor="danger" onPress={props.onDeleteAccount} />
      )}
    </RowGroup>
  );
}

function ExportRow({ isExporting, onExport }: ProfileScreenViewProps) {
  const { t } = useTranslation(['profile', 'common']);
  const { colors } = useTheme();
  if (isExporting) {
    const spinner = <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />;
    return <ListRow title={t('export')} trailing={spinner} />;
  }
  return <LinkRow title={t('export')} onPress={onExport} />;
}
