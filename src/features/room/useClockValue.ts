import { useIsFocused } from 'expo-router';
import type { DateTime } from 'luxon';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../services/services';

const POLL_INTERVAL_MS = 1000;

/** Polls the clock while the screen is focused, and renders again only when the selected value changes. */
export function useClockValue<Value extends string | boolean>(selectValue: (now: DateTime) => Value): Value {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [value, setValue] = useState(() => selectValue(clock.getNow()));
  const updateValue = useEffectEvent(() => setValue(selectValue(clock.getNow())));

  useEffect(() => {
    if (!isFocused) return undefined;
    const intervalId = setInterval(() => updateValue(), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isFocused]);

  return value;
}
