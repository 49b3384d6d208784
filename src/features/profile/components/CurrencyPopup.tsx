import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/ApiContext';
import { HOUR_MS } from '@/api/queryClient';
import { OptionSearchPopup } from '@/components/modals';

interface CurrencyPopupProps {
  isOpen: boolean;
  value: string;
  onSelect: (currency: string) => void;
  onClose: () => void;
}

export function CurrencyPopup(props: CurrencyPopupProps) {
  const { t } = useTranslation('profile');
  const api = useApi();
  const query = useQuery({
    queryKey: ['currencies'],
    queryFn: ({ signal }) => api.get('/currencies', { signal }),
    enabled: props.isOpen,
    staleTime: HOUR_MS,
  });
  return (
    <OptionSearchPopup
      {...props}
      title={t('currency')}
      options={query.data?.map(({ code, name }) => ({ value: code, label: name, detail: code }))}
      error={query.error}
      onRetry={query.refetch}
    />
  );
}
