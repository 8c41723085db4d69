import '@expo/metro-runtime';
import { browserServices } from '@tam/app/adapters/browser/services';
import { registerRootComponent } from 'expo';
import { createDevApp } from './create-dev-app';

const serverUrl = `http://127.0.0.1:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}`;

registerRootComponent(createDevApp(browserServices(serverUrl)));
