import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/api/session';
import { Avatar, Touchable } from '@/components/ui';
import { size } from '@/theme';

/** The avatar at the end of a tab's header. It opens Profile. */
export function AccountButton() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <Touchable
      label={t('accountButton')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
      style={styles.button}
    >
      <Avatar name={account?.displayName || account?.email || ''} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.headerButton,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
