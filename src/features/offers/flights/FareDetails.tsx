import Backpack from 'lucide-react-native/icons/backpack';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Luggage from 'lucide-react-native/icons/luggage';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { Offer } from '@/api/schema';

import { TermsCard } from '../components/TermsCard';
import { formatBagLabel } from './bagLabel';
import { getFare } from './flightRows';

export function FareDetails({ offer }: { offer: Offer }) {
  const { t } = useTranslation(['flights', 'offers']);
  const fare = getFare(offer);
  const hasBagFee = fare.bagFee === null || Number(fare.bagFee) > 0;
  return (
    <TermsCard
      title={t('detail.fare')}
      badge={fare.fareName}
      terms={[
        {
          icon: Backpack,
          label: t('detail.cabinBag'),
          value: t(fare.hasCabinBag ? 'offers:detail.included' : 'detail.personalItemOnly'),
          isFavorable: fare.hasCabinBag,
        },
        {
          icon: Luggage,
          label: t('detail.checkedBags'),
          value:
            (hasBagFee && formatBagLabel(offer)) ||
            t('detail.includedBags', { count: fare.includedCheckedBags }),
          isFavorable: !hasBagFee && fare.includedCheckedBags > 0,
        },
        {
          icon: CalendarSync,
          label: t('detail.changes'),
          value: t(`detail.rules.${fare.changeRule}`),
          isFavorable: fare.changeRule === 'free',
        },
        {
          icon: Undo2,
          label: t('detail.refund'),
          value: t(`detail.rules.${fare.refundRule}`),
          isFavorable: fare.refundRule === 'free',
        },
      ]}
    />
  );
}
