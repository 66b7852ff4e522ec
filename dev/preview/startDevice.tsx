import { registerRootComponent } from 'expo';

import type { Adapters } from '../../src/adapters/types';
import { App } from '../../src/App';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeMapMarker, FakeMapView } from '../fakes/fakeViews';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { createControls } from './controls';
import { PreviewMapMarker } from './map/PreviewMapMarker';
import { PreviewMapView } from './map/PreviewMapView';
import { apiBaseUrl, previewOptions } from './options';
import { openPreviewDatabase } from './previewDatabase';
import { seedScenario } from './seedScenario';
import { createPersistentStorage } from './storage';

/** Runs the app in this window, with fakes in place of the device's services. */
export async function startDevice(): Promise<void> {
  const { classList } = document.documentElement;
  classList.add('device');
  classList.toggle('has-safe-areas', previewOptions.hasSafeAreas ?? window.parent !== window);

  const services = createFakeServices();
  const previewDatabase = await openPreviewDatabase();
  const adapters: Adapters = {
    ...services,
    openDatabase: () => Promise.resolve(previewDatabase.database),
    apiBaseUrl,
    preferenceStorage: createPersistentStorage('preferences'),
    secureStore: createPersistentStorage('secure'),
    files: { ...services.files, ...browserFiles },
    isMapAvailable: previewOptions.isMapAvailable ?? true,
    MapView: previewOptions.isProfiling ? FakeMapView : PreviewMapView,
    MapMarker: previewOptions.isProfiling ? FakeMapMarker : PreviewMapMarker,
    DatePicker: BrowserDatePicker,
  };
  await seedScenario(adapters);
  await previewDatabase.waitUntilSaved();

  const controls = createControls(services, previewDatabase);
  registerRootComponent(() => <App adapters={adapters} />);
  window.preview = controls;
}
