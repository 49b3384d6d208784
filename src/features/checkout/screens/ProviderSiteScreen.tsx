import { useState } from 'react';

import { useDevice } from '@/device/DeviceContext';
import type { RootScreenProps } from '@/navigation/routes';

import { ProviderSiteScreenView, type PageState } from './ProviderSiteScreen.view';

export function ProviderSiteScreen({ route, navigation }: RootScreenProps<'ProviderSite'>) {
  const { url, providerName } = route.params;
  const { WebPage } = useDevice();
  const [page, setPage] = useState<{ state: PageState; url: string }>({ state: 'loading', url });
  return (
    <ProviderSiteScreenView
      {...page}
      providerName={providerName}
      onRetry={() => setPage({ state: 'loading', url })}
      onBack={navigation.goBack}
    >
      <WebPage
        url={url}
        onLoad={loadedUrl =>
          setPage(current => (current.state === 'failed' ? current : { state: 'loaded', url: loadedUrl }))
        }
        onError={() => setPage({ state: 'failed', url })}
      />
    </ProviderSiteScreenView>
  );
}
