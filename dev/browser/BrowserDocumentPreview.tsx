import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_SIZE, PAGE_WIDTH_PX, type DocumentPreviewProps } from '../../src/services/documents';

export function BrowserDocumentPreview({ html, label }: DocumentPreviewProps) {
  const [width, setWidth] = useState(0);
  const frameStyle = {
    flex: 'none',
    width: PAGE_WIDTH_PX,
    height: (PAGE_WIDTH_PX * PAGE_SIZE.height) / PAGE_SIZE.width,
    border: 0,
    transform: `scale(${width / PAGE_WIDTH_PX})`,
    transformOrigin: 'top left',
  };
  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <iframe title={label} sandbox="allow-same-origin" srcDoc={html} style={frameStyle} />
    </View>
  );
}
