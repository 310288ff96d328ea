import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PageViewProps } from './bridge';
import { html } from './page.generated.json';

/** The library opens any URL outside its allowlist in the system browser. */
const ALL_ORIGINS = ['*'];

/** iOS reports the load of `source.html` under this URL. */
function isPageLoad({ url }: { url: string }): boolean {
  return url === 'about:blank';
}

export function PdfWebView({
  onPortChange,
  onMessage,
  onCrash,
}: PageViewProps) {
  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={onPortChange}
        source={{ html }}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isPageLoad}
        onMessage={event => onMessage(event.nativeEvent.data)}
        onError={onCrash}
        onContentProcessDidTerminate={onCrash}
        onRenderProcessGone={onCrash}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would remove the native view, which then runs no script.
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    pointerEvents: 'none',
  },
});
