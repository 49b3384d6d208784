import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui';

export function LaterFlightsButton({
  flightKey,
  ...buttonProps
}: { flightKey: string } & Pick<ButtonProps, 'variant' | 'size'>) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  return (
    <Button
      {...buttonProps}
      label={t('later.action')}
      onPress={() => navigation.navigate('LaterFlights', { flightKey })}
    />
  );
}
