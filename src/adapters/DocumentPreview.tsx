import { WebView } from 'react-native-webview';

import type { DocumentPreviewProps } from '../services/documents';

export function DocumentPreview({ html, label }: DocumentPreviewProps) {
  // `textZoom` keeps Android's large-text setting from changing the layout; the user can pinch to zoom.
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      nestedScrollEnabled
    />
  );
}
