import { useTranslation } from 'react-i18next';

import { CopyField } from '@/components/common';

export function AddressField({ address }: { address: string }) {
  const { t } = useTranslation('mail');
  return (
    <CopyField
      label={t('forwarding.sendTo')}
      value={address}
      variant="value"
      copyLabel={t('forwarding.copy')}
      copiedMessage={t('forwarding.copied')}
    />
  );
}
