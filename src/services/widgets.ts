export type Widgets = Record<never, never>;
