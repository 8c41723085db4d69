import './adapters/browser/no-eval';
import { registerRootComponent } from 'expo';
import { browserServices } from './adapters/browser/services';
import { createApp } from './src/shell/create-app';

registerRootComponent(createApp(browserServices(window.location.origin)));

if ('serviceWorker' in navigator) {
  window.addEventListener('load', () => void navigator.serviceWorker.register('/app/service-worker.js'));
}
