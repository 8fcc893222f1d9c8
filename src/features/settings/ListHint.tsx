import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';

/** The explanation above a list. */
export function ListHint({ text }: { text: string }) {
  return (
    <Text variant="caption" color="secondary" style={styles.hint}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: 4, paddingHorizontal: 4 },
});
