import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common';
import { Column, TextButton } from '@/components/ui';

import { describeCheck, type TripCheck } from './describeCheck';

const COLLAPSED_ROW_COUNT = 3;

interface TripChecksViewProps {
  checks: TripCheck[];
  onOpen: (check: TripCheck) => void;
  onDismiss: (check: TripCheck) => void;
}

export function TripChecksView({ checks, onOpen, onDismiss }: TripChecksViewProps) {
  const { t } = useTranslation('tripChecks');
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = checks.flatMap(check => {
    const description = describeCheck(check);
    return description ? [{ check, ...description }] : [];
  });
  if (rows.length === 0) {
    return null;
  }
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = rows.length - visibleRows.length;
  return (
    <Column gap="sm" role="group" aria-label={t('title')}>
      {visibleRows.map(({ check, icon, message, action }) => (
        <Notice
          key={check.key}
          icon={icon}
          message={message}
          action={{ label: t(`actions.${action}`), onPress: () => onOpen(check) }}
          dismissal={{ label: t('dismiss', { message }), onPress: () => onDismiss(check) }}
        />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={t('showMore', { count: hiddenCount })}
          color="warning"
          trailingIcon={ChevronDown}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
