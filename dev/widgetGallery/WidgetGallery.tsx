import type { Services } from '../../src/services/services';

export function WidgetGallery(_props: { services: Services }) {
  return null;
}
