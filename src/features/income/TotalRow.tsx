import { StyleSheet, View } from 'react-native';

import { Text, type TextColor } from '../../ui/Text';

interface TotalRowProps {
  label: string;
  value: string;
  /** The colour of the legend square before `label`. */
  swatchColor?: string;
  labelColor?: TextColor;
  valueColor?: TextColor;
}

/** A label and its amount, which a screen reader reads together. */
export function TotalRow({ label, value, swatchColor, labelColor, valueColor }: TotalRowProps) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      {swatchColor ? <View style={[styles.swatch, { backgroundColor: swatchColor }]} /> : null}
      <Text color={labelColor}>{label}</Text>
      <Text weight="semibold" color={valueColor} align="right" isTabular style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, paddingVertical: 4 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  value: { flexGrow: 1 },
});
