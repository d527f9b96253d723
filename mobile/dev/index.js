import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { DemoPanel } from './DemoPanel';
import { previewAdapters } from './previewAdapters';
import { keepLongPressesFromScrolling } from './standIns/longPress';

// Tests and screenshots, which inject their own server, see the app alone.
const isUnderTest = Boolean(globalThis.previewApiUrl);

function PreviewApp() {
  return (
    <>
      <App adapters={previewAdapters} />
      {!isUnderTest && <DemoPanel apiUrl={previewAdapters.apiUrl} />}
    </>
  );
}

keepLongPressesFromScrolling();
registerRootComponent(PreviewApp);
