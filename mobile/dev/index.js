import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { previewAdapters } from './previewAdapters';

function PreviewApp() {
  return <App adapters={previewAdapters} />;
}

registerRootComponent(PreviewApp);
