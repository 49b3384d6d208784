import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, SwitchRow, Text, TextField } from '@/components/ui';
import { parseBudget } from '@/features/search';
import { formatPrice } from '@/i18n/money';

import type { AlertForm, AlertFormErrors } from './alertForm';

const MIN_CHANGE_AMOUNT = 10;
const MAX_TEXT_LENGTH = 18;

interface NotificationFieldsCardProps {
  form: AlertForm;
  errors: AlertFormErrors;
  currency: string;
  onChange: (form: AlertForm) => void;
}

export function NotificationFieldsCard({ form, errors, currency, onChange }: NotificationFieldsCardProps) {
  const { t } = useTranslation('alerts');
  const targetPrice = parseBudget(form.targetPriceText);
  return (
    <Card>
      <View>
        <Text variant="title" role="heading">
          {t('form.notify')}
        </Text>
        <SwitchRow
          title={t('form.dropsOnly')}
          value={form.dropsOnly || targetPrice !== null}
          disabled={targetPrice !== null}
          onChange={dropsOnly => onChange({ ...form, dropsOnly })}
        />
      </View>
      <TextField
        label={t('form.target', { currency })}
        placeholder={t('form.targetPlaceholder')}
        icon={Target}
        value={form.targetPriceText}
        error={errors.targetPrice}
        onChangeText={targetPriceText => onChange({ ...form, targetPriceText })}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={MAX_TEXT_LENGTH}
      />
      <Text variant="caption" color="caption">
        {targetPrice === null
          ? t(form.dropsOnly ? 'form.dropHint' : 'form.thresholdHint', {
              amount: formatPrice(MIN_CHANGE_AMOUNT, currency),
            })
          : t('form.targetHint', { price: formatPrice(targetPrice, currency) })}
      </Text>
    </Card>
  );
}
