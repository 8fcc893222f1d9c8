import { registerWidgets } from './registerWidgets';

// The native build runs this file and embeds the layouts, for widgets that are added before the first launch.
registerWidgets('android');
