import { registerRootComponent } from 'expo';
import App from './App.js';
import { launch } from './state/launch.js';

// The databases open while React starts.
launch();
registerRootComponent(App);
