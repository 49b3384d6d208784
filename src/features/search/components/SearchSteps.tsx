import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, FieldError, IconTile, Row, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, size, spacing } from '@/theme';

const CIRCLE_SIZE = 20;

export interface SearchStep {
  label: string;
  value?: string;
  /** Follows the value in a lighter weight. */
  valueDetail?: string;
  placeholder?: string;
  error?: string;
  icon: LucideIcon;
  onPress: () => void;
  /** Makes the icon a button of its own. */
  iconAction?: { label: string; onPress: () => void };
}

/** The numbered rows of a search card. */
export function SearchSteps({ steps }: { steps: SearchStep[] }) {
  return (
    <Column>
      {steps.map((step, index) => (
        <StepFrame
          key={index}
          index={index}
          isLast={index === steps.length - 1}
          isFilled={step.value !== undefined}
          isInvalid={step.error !== undefined}
        >
          <StepField step={step} />
        </StepFrame>
      ))}
    </Column>
  );
}

interface StepFrameProps extends PropsWithChildren {
  index: number;
  isLast: boolean;
  isFilled: boolean;
  isInvalid: boolean;
}

/** A row with its number on the line that joins the steps. */
export function StepFrame({ index, isLast, isFilled, isInvalid, children }: StepFrameProps) {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Column align="center" aria-hidden>
        <View style={[styles.line, index === 0 && styles.hidden]} />
        <View style={[styles.circle, isFilled && styles.filledCircle, isInvalid && styles.invalidCircle]}>
          <Text
            variant="tab"
            weight="bold"
            color={isFilled || isInvalid ? 'onFill' : 'caption'}
            maxFontSizeMultiplier={1}
          >
            {index + 1}
          </Text>
        </View>
        <View style={[styles.line, isLast && styles.hidden]} />
      </Column>
      <Row fill style={!isLast && styles.separated}>
        {children}
      </Row>
    </Row>
  );
}

export function StepField({ step }: { step: SearchStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, value, valueDetail, placeholder, error, icon, iconAction, onPress } = step;
  return (
    <Row fill gap="sm">
      <Touchable
        label={joinDetails(t('labelledValue', { label, value: value ?? placeholder }), valueDetail, error)}
        onPress={onPress}
        style={styles.field}
      >
        <Column fill>
          <Text variant="caption" color="caption">
            {label}
          </Text>
          <Text variant="value" weight={value ? 'semibold' : 'regular'} color={value ? 'text' : 'caption'}>
            {value ?? placeholder}{' '}
            <Text variant="value" weight="regular" color="caption">
              {valueDetail}
            </Text>
          </Text>
          <FieldError message={error} />
        </Column>
        {!iconAction && <IconTile icon={icon} />}
      </Touchable>
      {iconAction && (
        <Touchable hitSlop={spacing.xs} {...iconAction}>
          <IconTile icon={icon} />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.strongBorder,
  },
  filledCircle: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  invalidCircle: { borderColor: colors.dangerFill, backgroundColor: colors.dangerFill },
  separated: { borderBottomWidth: 1, borderColor: colors.hairline },
  field: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
}));
