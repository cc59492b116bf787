import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from './src/app-root.tsx';
import { createNativeServices } from './src/native/create-native-services.ts';

// The root layout hides the splash screen once the fonts are loaded.
void preventAutoHideAsync();

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000');
registerRootComponent(() => <AppRoot services={services} />);
