import { ExpoRoot } from 'expo-router';

import { AppProviders } from './features/shell/AppProviders';
import type { Services } from './services/services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
