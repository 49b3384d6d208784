import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/modals';
import { Button, Column, Divider, TextButton } from '@/components/ui';

interface FilterSheetProps extends PropsWithChildren {
  isOpen: boolean;
  matchingCount: number;
  totalCount: number;
  formatCount: (count: number) => string;
  onReset: () => void;
  onClose: () => void;
}

export function FilterSheet({
  isOpen,
  matchingCount,
  totalCount,
  formatCount,
  onReset,
  onClose,
  children,
}: FilterSheetProps) {
  const { t } = useTranslation('offers');
  return (
    <Sheet
      isOpen={isOpen}
      title={t('filters')}
      subtitle={t('matchCount', { matching: matchingCount, results: formatCount(totalCount) })}
      headerAction={<TextButton label={t('reset')} isCompact onPress={onReset} />}
      footer={<Button label={t('showResults', { results: formatCount(matchingCount) })} onPress={onClose} />}
      onClose={onClose}
    >
      <Column gap="lg">
        <Divider />
        {children}
      </Column>
    </Sheet>
  );
}
