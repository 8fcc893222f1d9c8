import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import type { ScheduleType } from '../../domain/scheduleType';

export type EditorPanel =
  | { kind: 'tag' | 'color' | 'entryMode' | 'actions' }
  | { kind: 'newItem'; type?: ScheduleType; date?: IsoDate }
  | { kind: 'workItem'; itemId: string }
  | { kind: 'payday' | 'receipts'; paymentId: string };

/** iOS cannot present a sheet until the Day sheet has closed and the push transition has ended. */
const SCREEN_TRANSITION_MS = 600;

/** Tracks the editor's open panel. With `addItemOn`, the screen opens with a new schedule item on that date. */
export function useEditorPanel(addItemOn: IsoDate | undefined) {
  const [panel, setPanel] = useState<EditorPanel | null>(null);
  const closePanel = useCallback(() => setPanel(null), []);
  const openPanel = useCallback((nextPanel: EditorPanel) => {
    Keyboard.dismiss();
    setPanel(nextPanel);
  }, []);

  useEffect(() => {
    if (!addItemOn) return;
    const timeout = setTimeout(() => openPanel({ kind: 'newItem', date: addItemOn }), SCREEN_TRANSITION_MS);
    return () => clearTimeout(timeout);
  }, [addItemOn, openPanel]);

  return { panel, openPanel, closePanel };
}
