import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { CatImage } from './CatImage';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'onPress'>;
}

/** The cat, one sentence and one action, centred in the space that is left. */
export function EmptyState({ title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <CatImage scale={4} />
      <View style={styles.texts}>
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 24 },
  texts: { gap: 6 },
  button: { paddingHorizontal: 28 },
});
