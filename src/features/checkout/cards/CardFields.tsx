import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form';
import { Badge, Column, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { COMPACT_FONT_SCALE } from '@/theme';

import {
  detectBrand,
  extractDigits,
  formatCardNumber,
  formatExpiry,
  getSecurityCodeLength,
  isValidCardNumber,
  isValidExpiry,
  isValidHolderName,
  type CardFormValues,
} from './cardEntry';

export function CardFields({
  form,
  onSubmit,
}: {
  form: UseFormReturn<CardFormValues>;
  onSubmit: () => void;
}) {
  const { t } = useTranslation('checkout');
  const { control } = form;
  const number = useWatch({ control, name: 'number' });
  const brand = detectBrand(number);
  const codeLength = getSecurityCodeLength(number);
  const hasLargeText = useHasLargeText();
  const FieldPair = hasLargeText ? Column : Row;
  return (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="title" role="heading">
          {t('cards.form.heading')}
        </Text>
        {brand && <Badge tone="accent" label={t(`cards.brands.${brand}`)} />}
      </Row>
      <FormTextField
        control={control}
        name="number"
        label={t('cards.form.number')}
        rules={{ validate: value => isValidCardNumber(value) || t('cards.form.numberError') }}
        formatText={formatCardNumber}
        inputMode="numeric"
        autoComplete="cc-number"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        maxLength={30}
      />
      <FieldPair gap="md" align={hasLargeText ? 'stretch' : 'flex-start'}>
        <Column fill={!hasLargeText}>
          <FormTextField
            control={control}
            name="expiry"
            label={t('cards.form.expiry')}
            placeholder={t('cards.form.expiryPlaceholder')}
            rules={{ validate: value => isValidExpiry(value) || t('cards.form.expiryError') }}
            formatText={formatExpiry}
            inputMode="numeric"
            autoComplete="cc-exp"
          />
        </Column>
        <Column fill={!hasLargeText}>
          <FormTextField
            control={control}
            name="securityCode"
            label={t('cards.form.securityCode')}
            rules={{
              validate: value =>
                value.length === codeLength || t('cards.form.securityCodeError', { length: codeLength }),
            }}
            formatText={extractDigits}
            inputMode="numeric"
            autoComplete="cc-csc"
            maxLength={4}
          />
        </Column>
      </FieldPair>
      <FormTextField
        control={control}
        name="holderName"
        label={t('cards.form.holderName')}
        rules={{ validate: value => isValidHolderName(value) || t('cards.form.holderNameError') }}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={100}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
