import { proxy, ref } from 'valtio/vanilla';

import type { DialogAction, Dialogs } from '../../src/services/dialogs';

interface OpenDialog {
  title: string;
  message?: string;
  buttons: (DialogAction<string> & { onPress: () => void })[];
}

export interface FakeDialogs extends Dialogs {
  /** A valtio proxy that `FakeDialogHost` draws. */
  state: { openDialog: OpenDialog | null };
}

export function createFakeDialogs(): FakeDialogs {
  const state = proxy<FakeDialogs['state']>({ openDialog: null });
  return {
    state,
    showDialog: ({ title, message, actions }) =>
      new Promise((resolve) => {
        const buttons = actions.map((action) => ({
          ...action,
          onPress() {
            state.openDialog = null;
            resolve(action.id);
          },
        }));
        state.openDialog = ref({ title, message, buttons });
      }),
  };
}
