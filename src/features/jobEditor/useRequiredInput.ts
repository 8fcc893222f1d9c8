import { useRef, useState, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';

import { useServices } from '../../services/services';

/** Shows `error` as the user types, but for an empty `text` only after `revealError`, which also focuses the input. */
export function useRequiredInput(text: string, error: string | null) {
  const { haptics } = useServices();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function revealError() {
    haptics.playError();
    setIsSubmitted(true);
    inputRef.current?.focus();
  }

  return { inputRef, visibleError: isSubmitted || text !== '' ? error : null, revealError };
}
