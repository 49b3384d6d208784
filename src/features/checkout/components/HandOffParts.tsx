import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/modals';
import { IconTile, ListRow, RowCard } from '@/components/ui';

export function HandOffCard({ providerName }: { providerName: string }) {
  const { t } = useTranslation('checkout');
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon={Globe} />}
        title={t('handOff.title', { provider: providerName })}
        subtitle={t('handOff.message')}
      />
    </RowCard>
  );
}

interface HandOffReturnDialogProps {
  isOpen: boolean;
  providerName: string;
  onAddToTrip: () => void;
  onClose: () => void;
}

export function HandOffReturnDialog({
  isOpen,
  providerName,
  onAddToTrip,
  onClose,
}: HandOffReturnDialogProps) {
  const { t } = useTranslation('checkout');
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t('handOff.question.title', { provider: providerName })}
      message={t('handOff.question.message')}
      cancelLabel={t('handOff.question.cancel')}
      confirm={{ label: t('handOff.question.confirm'), onPress: onAddToTrip }}
      onClose={onClose}
    />
  );
}
