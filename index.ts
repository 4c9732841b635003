// uuid needs this on phones, so it comes first.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, lazy } from 'react';
import { claimTill } from '@/app/platform/host';
import { openPlatform } from '@/app/platform/openPlatform';
import { createTill } from '@/app/services/createTill';

void preventAutoHideAsync();

// The till starts here and not in a component, so it outlives any screen and an Android activity that is recreated.
const starting = claimTill().then(openPlatform).then(createTill);
// App explains a failed start once it has loaded.
starting.catch(() => undefined);

// In a browser the screens are a file of their own, which loads while SQLite's worker starts.
const App = lazy(async () => ({ default: (await import('./App')).App }));

registerRootComponent(() => createElement(App, { starting }));
