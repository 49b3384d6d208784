import { useTranslation } from 'react-i18next';

import { CopyField } from '@/components/common';
import { formatEmailAddress } from '@/i18n/text';

export function AddressField({ address }: { address: string }) {
  const { t } = useTranslation('mail');
  return (
    <CopyField
      label={t('forwarding.sendTo')}
      value={address}
      displayValue={formatEmailAddress(address)}
      variant="value"
      copyLabel={t('forwarding.copy')}
      copiedMessage={t('forwarding.copied')}
    />
  );
}
