import { registerRootComponent } from 'expo';

import { defineBackgroundDelivery } from './src/adapters/backgroundDelivery';
import { phoneAdapters } from './src/adapters/phoneAdapters';
import { App } from './src/App';

function PhoneApp() {
  return <App adapters={phoneAdapters} />;
}

defineBackgroundDelivery(phoneAdapters);
registerRootComponent(PhoneApp);
