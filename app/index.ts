import { registerRootComponent } from 'expo';
import { App } from './App';
import { prepareOfflineStart } from './src/native/offlineStart';

prepareOfflineStart();
registerRootComponent(App);
