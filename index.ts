// uuid needs this on phones, so it comes first.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { openPlatform } from '@/app/platform/openPlatform';
import { createTill } from '@/app/services/createTill';
import { App } from './App';

void preventAutoHideAsync();

// The till starts here and not in a component, so it outlives any screen and an Android activity that is recreated.
const starting = openPlatform().then(createTill);

registerRootComponent(() => createElement(App, { starting }));
