import '@/schemas/withoutEval';
import { registerRootComponent } from 'expo';
import { keepOffline } from '@/services/offline/keepOffline';
import { App } from './App';

registerRootComponent(App);
keepOffline();
