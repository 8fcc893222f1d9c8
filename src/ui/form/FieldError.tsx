import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Text } from '../Text';

/** `message` is a message from `domain/validation`, or translated text. */
export function FieldError({ message }: { message: string | null | undefined }) {
  const { formatValidationError } = useLocalization();
  const text = message ? formatValidationError(message) : null;

  // Neither VoiceOver nor TalkBack reads a view because its role is `alert`.
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  return (
    <Text role="alert" variant="caption" weight="semibold" color="overdue">
      {text}
    </Text>
  );
}
