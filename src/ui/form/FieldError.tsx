import { useLocalization } from '../../i18n/useLocalization';
import { Text } from '../Text';

/** `message` is a message from `domain/validation`, or translated text. */
export function FieldError({ message }: { message: string | null | undefined }) {
  const { formatValidationError } = useLocalization();
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" weight="semibold" color="overdue">
      {formatValidationError(message)}
    </Text>
  );
}
