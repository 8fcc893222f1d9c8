export interface DialogAction<ActionId extends string> {
  id: ActionId;
  label: string;
  style?: 'cancel' | 'destructive';
}

export interface DialogOptions<ActionId extends string> {
  title: string;
  message?: string;
  /** Android shows at most three. Put the cancel action first and the main action last. */
  actions: DialogAction<ActionId>[];
}

export interface Dialogs {
  /** Resolves to the chosen action's `id`, or to `null` when the dialog is dismissed. */
  showDialog<ActionId extends string>(options: DialogOptions<ActionId>): Promise<ActionId | null>;
}
