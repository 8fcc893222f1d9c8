import { isEqual } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { readDeviceCalendar, type CalendarContents } from './readDeviceCalendar';
import type { DateRange } from '../../domain/dates';
import type { CalendarPermission } from '../../services/deviceCalendar';
import { useServices } from '../../services/services';
import { useStoreState } from '../../store/useStore';

interface CalendarState extends Omit<CalendarContents, 'status'> {
  status: CalendarPermission | 'loading' | 'failed';
}

export interface CalendarAccess extends CalendarState {
  /** Asks for the permission, opens the system settings or reads again, whichever `status` calls for. */
  requestAccess: () => Promise<void>;
}

const LOADING_STATE: CalendarState = { status: 'loading', calendars: [], events: [] };
const FAILED_STATE: CalendarState = { ...LOADING_STATE, status: 'failed' };

/**
 * Reads the device's calendars, and the visible events in `range`. The device reports no changes, so it reads
 * again when the screen or the app returns to the front. The previous result stays until the next one arrives.
 */
export function useDeviceCalendar(range?: DateRange): CalendarAccess {
  const { deviceCalendar, system } = useServices();
  const { visibleCalendarIds } = useStoreState().settings;
  const [state, setState] = useState(LOADING_STATE);
  const latestRequestId = useRef(0);
  const { startDate, endDate } = range ?? {};

  const refreshState = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    const eventRange = startDate && endDate ? { startDate, endDate } : null;
    const nextState = await readDeviceCalendar(deviceCalendar, visibleCalendarIds, eventRange).catch(
      () => FAILED_STATE,
    );
    if (requestId !== latestRequestId.current) return;
    setState((previousState) => (isEqual(previousState, nextState) ? previousState : nextState));
  }, [deviceCalendar, visibleCalendarIds, startDate, endDate]);

  useFocusEffect(
    useCallback(() => {
      void refreshState();
      return system.subscribeToForeground(refreshState);
    }, [system, refreshState]),
  );

  async function requestAccess() {
    try {
      if (state.status === 'undetermined') await deviceCalendar.requestPermission();
      if (state.status === 'denied') await system.openSettings();
      await refreshState();
    } catch {
      setState(FAILED_STATE);
    }
  }

  return { ...state, requestAccess };
}
