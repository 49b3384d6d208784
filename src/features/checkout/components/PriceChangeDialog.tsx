import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/modals';
import { formatExactPrice } from '@/i18n/money';

import { describePriceChange, type PriceChange } from '../priceChange';
import { PriceComparison } from './PriceComparison';

interface PriceChangeDialogProps {
  change: PriceChange;
  onAccept: () => void;
  onClose: () => void;
}

export function PriceChangeDialog({ change, onAccept, onClose }: PriceChangeDialogProps) {
  const { t } = useTranslation('checkout');
  const { price, handOffUrl } = change.quote;
  const description = describePriceChange(change);
  const payLabel = t('pay', { price: formatExactPrice(price.cardAmount, price.currency) });
  return (
    <ConfirmDialog
      isOpen
      icon={CircleAlert}
      title={t('priceChange.title')}
      message={handOffUrl ? description : `${description} ${t('priceChange.notCharged')}`}
      cancelLabel={t('priceChange.cancel')}
      confirm={{ label: handOffUrl ? t('handOff.confirm') : payLabel, onPress: onAccept }}
      onClose={onClose}
    >
      <PriceComparison
        previousAmount={change.previousTotal}
        currentAmount={price.total}
        currency={price.currency}
      />
    </ConfirmDialog>
  );
}
