import { chunk, clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../ui/theme/tokens';

export const STRIP_TILE_SIZE = { width: 96, height: 100 };
const TILE_GAP = 8;
const MAX_ROW_COUNT = 2;

/** Scrolls sideways, which leaves vertical drags to the tiles. It has two rows when `maxHeight` allows. */
export function TileStrip({ maxHeight, children }: { maxHeight: number; children: ReactElement[] }) {
  const rowCount = clamp(Math.floor(maxHeight / (STRIP_TILE_SIZE.height + TILE_GAP)), 1, MAX_ROW_COUNT);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.columns}
    >
      {chunk(children, rowCount).map((tiles, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {tiles}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SCREEN_MARGIN },
  columns: { gap: TILE_GAP, paddingHorizontal: SCREEN_MARGIN },
  column: { gap: TILE_GAP },
});
