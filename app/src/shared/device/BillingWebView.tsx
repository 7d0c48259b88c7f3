import { WebView } from 'react-native-webview';
import type { BillingWebViewProps } from './twins';

// React Native's URL class is too partial to trust with this.
const originOf = (url: string): string | undefined =>
  /^https?:\/\/[^/?#\\]+/i.exec(url)?.[0].toLowerCase();

export const BillingWebView = ({
  url,
  label,
  onError,
}: BillingWebViewProps) => (
  <WebView
    source={{ uri: url }}
    aria-label={label}
    // The list matches by prefix and hands what it refuses to other apps, so
    // it lets everything through to the exact check below.
    originWhitelist={['*']}
    onShouldStartLoadWithRequest={request =>
      // A card processor's fields come in frames from its own origin.
      request.isTopFrame === false || originOf(request.url) === originOf(url)
    }
    // With a handler that does nothing, no second window opens.
    onOpenWindow={() => {}}
    incognito
    startInLoadingState
    onError={() => onError()}
    // A 4xx is the page itself explaining a refused card or a stale session.
    onHttpError={({ nativeEvent }) => {
      if (nativeEvent.statusCode >= 500) {
        onError();
      }
    }}
    onContentProcessDidTerminate={() => onError()}
    onRenderProcessGone={() => onError()}
  />
);
