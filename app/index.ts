import { registerRootComponent } from 'expo';
import { phoneServices } from './adapters/phone/services';
import { createApp } from './src/shell/create-app';

registerRootComponent(createApp(phoneServices()));
