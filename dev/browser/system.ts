import type { System } from '../../src/services/system';
import { createFakeSystem } from '../fakes/system';
import type { PreviewOptions } from '../preview/previewOptions';

export function createBrowserSystem({ language, theme }: PreviewOptions): System {
  const system = createFakeSystem(language, theme);
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') system.emitForeground();
  });
  return {
    ...system,
    async openSettings() {
      window.alert(
        'A phone opens the system settings here. Use the preview controls to change a permission.',
      );
    },
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}
