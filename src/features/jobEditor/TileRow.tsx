import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

export function TileRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});
