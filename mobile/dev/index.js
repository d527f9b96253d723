import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { DemoPanel } from './DemoPanel';
import { previewAdapters } from './previewAdapters';
import { applyFontScale } from './standIns/fontScale';
import { keepLongPressesFromScrolling } from './standIns/longPress';

// Tests and screenshots, which inject their own server, see the app alone.
const isUnderTest = Boolean(globalThis.previewApiUrl);
const fontScale = Number(new URLSearchParams(globalThis.location.search).get('fontScale'));

function PreviewApp() {
  return (
    <>
      <App adapters={previewAdapters} />
      {!isUnderTest && <DemoPanel apiUrl={previewAdapters.apiUrl} />}
    </>
  );
}

if (fontScale > 0) applyFontScale(fontScale);
keepLongPressesFromScrolling();
registerRootComponent(PreviewApp);
