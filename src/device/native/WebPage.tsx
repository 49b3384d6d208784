import { useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import { useBackHandler } from '@/hooks/useBackHandler';

import type { WebPageProps } from '../webPage';

// The library hands any address outside this list to another app, so the filter is `isAllowedUrl` instead.
const ALL_ORIGINS = ['*'];

/** Payment forms create empty frames, which have `about:` addresses. */
function isAllowedUrl(url: string): boolean {
  return /^(https:\/\/|about:(blank|srcdoc)$)/i.test(url);
}

export function WebPage({ url, onLoad, onError }: WebPageProps) {
  const webViewRef = useRef<WebView>(null);
  const [uri, setUri] = useState(url);
  const [canGoBack, setCanGoBack] = useState(false);
  useBackHandler(canGoBack, () => webViewRef.current?.goBack());

  function openInSameView(targetUrl: string) {
    if (targetUrl.startsWith('https://')) {
      setUri(targetUrl);
    }
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri }}
      originWhitelist={ALL_ORIGINS}
      allowsBackForwardNavigationGestures
      onShouldStartLoadWithRequest={request => isAllowedUrl(request.url)}
      onOpenWindow={event => openInSameView(event.nativeEvent.targetUrl)}
      onNavigationStateChange={state => setCanGoBack(state.canGoBack)}
      onLoad={event => onLoad(event.nativeEvent.url)}
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}
