import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '@/api/currency';
import { Popup, PopupBody, type PopupProps } from '@/components/modals';
import { Column, Text, TextField } from '@/components/ui';

import { parseBudget } from './budget';

const MAX_TEXT_LENGTH = 18;

interface BudgetFormProps {
  value: number | null;
  onConfirm: (maxBudget: number | null) => void;
}

export function BudgetPopup({ value, onConfirm, ...popupProps }: PopupProps & BudgetFormProps) {
  return (
    <Popup {...popupProps}>
      <BudgetForm value={value} onConfirm={onConfirm} />
    </Popup>
  );
}

function BudgetForm({ value, onConfirm }: BudgetFormProps) {
  const { t } = useTranslation(['fares', 'common']);
  const currency = useCurrency();
  const [text, setText] = useState(value === null ? '' : String(value));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const maxBudget = parseBudget(text);
  const isValid = maxBudget !== null || text.trim() === '';

  function submitBudget() {
    setHasSubmitted(true);
    if (isValid) {
      onConfirm(maxBudget);
    }
  }

  return (
    <PopupBody action={{ label: t('common:done'), onPress: submitBudget }}>
      <Column gap="sm">
        <TextField
          label={t('budget.field', { currency })}
          icon={Wallet}
          value={text}
          error={hasSubmitted && !isValid ? t('budget.invalid') : undefined}
          onChangeText={setText}
          onSubmitEditing={submitBudget}
          inputMode="numeric"
          maxLength={MAX_TEXT_LENGTH}
          autoFocus
        />
        <Text variant="caption" color="caption">
          {t('budget.hint')}
        </Text>
      </Column>
    </PopupBody>
  );
}
