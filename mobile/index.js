import { registerRootComponent } from 'expo';

import { phoneAdapters } from './src/adapters/phoneAdapters';
import { App } from './src/App';

function PhoneApp() {
  return <App adapters={phoneAdapters} />;
}

registerRootComponent(PhoneApp);
