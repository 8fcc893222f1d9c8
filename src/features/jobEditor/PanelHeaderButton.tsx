import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../../ui/Button';

/** The `accessory` of a `SheetPanel`, aligned with the right edge of its content. */
export function PanelHeaderButton(buttonProps: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  return <Button {...buttonProps} variant="secondary" size="small" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { marginLeft: 'auto', marginRight: -4 },
});
