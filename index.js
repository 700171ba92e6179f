import { registerRootComponent } from 'expo';
import App from './src/App';
import { listenToReminders } from './src/services/reminders';

listenToReminders();
registerRootComponent(App);
