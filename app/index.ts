import './src/configureZod';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { startApp } from './src/startApp';

startApp();
registerRootComponent(App);
