import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, FieldError, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDate } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { size, spacing } from '@/theme';

import { StepFrame } from '../components/SearchSteps';
import { isCompleteLeg, LEG_FIELDS, type LegDraft, type LegErrors, type LegField } from './legDrafts';

interface LegRowProps {
  leg: LegDraft;
  index: number;
  isLast: boolean;
  errors: LegErrors;
  onFieldPress: (field: LegField) => void;
  onRemove?: () => void;
}

export function LegRow({ leg, index, isLast, errors, onFieldPress, onRemove }: LegRowProps) {
  const { t } = useTranslation('search');
  const hasLargeText = useHasLargeText();
  const number = index + 1;
  const errorMessages = LEG_FIELDS.flatMap(field => errors[`legs.${index}.${field}`] ?? []);
  const contentByField = {
    origin: { value: leg.origin?.code, detail: leg.origin?.city },
    destination: { value: leg.destination?.code, detail: leg.destination?.city },
    date: { value: leg.date && formatDate(leg.date), detail: leg.date && formatDate(leg.date, 'weekday') },
  };

  function renderField(field: LegField) {
    const { value, detail } = contentByField[field];
    const name = t(`multiCity.fields.${field}`);
    const error = errors[`legs.${index}.${field}`];
    const validColor = value ? 'text' : 'caption';
    return (
      <Touchable
        key={field}
        label={joinDetails(t('multiCity.fieldLabel', { number, name }), detail, value, error)}
        onPress={() => onFieldPress(field)}
        style={[styles.field, hasLargeText && field === 'date' && styles.fullWidthField]}
      >
        <Text variant="title" weight={value ? 'semibold' : 'regular'} color={error ? 'danger' : validColor}>
          {value ?? name}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="caption" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <StepFrame
      index={index}
      isLast={isLast}
      isFilled={isCompleteLeg(leg)}
      isInvalid={errorMessages.length > 0}
    >
      <Column fill style={styles.content}>
        <Row gap="xs" wrap={hasLargeText}>
          {LEG_FIELDS.map(renderField)}
        </Row>
        <FieldError message={errorMessages.join(' ')} />
      </Column>
      {onRemove && (
        <IconButton icon={X} color="caption" label={t('multiCity.remove', { number })} onPress={onRemove} />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  field: { flexGrow: 1, flexBasis: 0, minHeight: size.touchTarget, justifyContent: 'center' },
  fullWidthField: { flexBasis: '100%' },
});
