import { phoneServices } from '@tam/app/adapters/phone/services';
import { registerRootComponent } from 'expo';
import { createDevApp } from './create-dev-app';

registerRootComponent(createDevApp(phoneServices()));
