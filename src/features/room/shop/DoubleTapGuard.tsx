import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** Keeps `children` from receiving the second half of a double tap on the control that they replaced. */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return <View style={isBlocking && styles.blocking}>{children}</View>;
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'none' },
});
