import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceServices } from '@/services/device';

import { App } from './App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services, apiUrl }));
