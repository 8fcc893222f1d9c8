import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListCardCellProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Consecutive cells look like one `ListCard`. */
export function ListCardCell({ isFirst, isLast, children }: PropsWithChildren<ListCardCellProps>) {
  return (
    <Card style={[styles.cell, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: 4 },
  openTop: { paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: {
    paddingBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
