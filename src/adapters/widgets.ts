import type { Widgets } from '../services/widgets';

export function createWidgets(): Widgets {
  return {};
}
