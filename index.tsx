import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { createDeviceServices } from './src/adapters/createDeviceServices';
import { Root } from './src/Root';

void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => <Root services={services} />);
