import { useEffect, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppearanceProvider } from './AppearanceProvider';
import { StoreProvider } from './StoreProvider';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { ServicesContext, useServices, type Services } from '../../services/services';
import { useStoreState } from '../../store/useStore';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          {/* The loading and failure screens follow the device, because the settings are not readable yet. */}
          <AppearanceProvider settings={DEFAULT_SETTINGS}>
            <StoreProvider>
              <StoredAppearanceProvider>{children}</StoredAppearanceProvider>
            </StoreProvider>
          </AppearanceProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function StoredAppearanceProvider({ children }: PropsWithChildren) {
  const { system } = useServices();
  const { settings } = useStoreState();

  useEffect(() => {
    system.setColorScheme(settings.colorScheme);
  }, [system, settings.colorScheme]);

  return <AppearanceProvider settings={settings}>{children}</AppearanceProvider>;
}
