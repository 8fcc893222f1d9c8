import { Text } from 'react-native';

import type { DocumentPreviewProps } from '../../src/services/documents';

/** Shows the markup as text, for tests. */
export function FakeDocumentPreview({ html, label }: DocumentPreviewProps) {
  return <Text aria-label={label}>{html}</Text>;
}
