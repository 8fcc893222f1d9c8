import type { Widgets } from '../../src/services/widgets';
import { createFakeWidgets } from '../fakes/widgets';

export function createBrowserWidgets(): Widgets {
  return createFakeWidgets();
}
