import 'react-native-get-random-values';
import '@/config/validation';
// Background tasks must be defined before their events arrive, with no screen mounted.
import '@/services/background/periodicTask';
import '@/services/escort/trackingTask';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { keepClearOfKeyboard } from '@/services/device/keyboardRoom';
import { followSessions } from '@/services/session/lifecycle';
import { inBackground } from '@/utils/inBackground';
import { App } from './App';

followSessions();
keepClearOfKeyboard();
inBackground(preventAutoHideAsync());
registerRootComponent(App);
