import { useTranslation } from 'react-i18next';

import { OptionPopup, type PopupProps } from '@/components/modals';

const BAG_COUNTS = [0, 1, 2];

export function CheckedBagsPopup(props: PopupProps & { value: number; onSelect: (count: number) => void }) {
  const { t } = useTranslation('search');
  return (
    <OptionPopup
      {...props}
      options={BAG_COUNTS.map(count => ({
        value: count,
        label: t('bags.count', { count }),
        detail: count > 0 ? t('bags.detail') : undefined,
      }))}
    />
  );
}
