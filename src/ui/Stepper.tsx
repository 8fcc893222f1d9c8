import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';

interface StepperProps {
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
}

/** Previous and next buttons around a title, such as a month or a year. */
export function Stepper({ previousLabel, nextLabel, onStep, children }: PropsWithChildren<StepperProps>) {
  return (
    <View style={styles.row}>
      <IconButton label={previousLabel} icon={ChevronLeft} size={22} onPress={() => onStep(-1)} />
      {children}
      <IconButton label={nextLabel} icon={ChevronRight} size={22} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
