import { get, set } from 'idb-keyval';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createFakeServices } from '../fakes';
import { createFakeDatabase } from '../fakes/database';
import { createFakeKeychain } from '../fakes/keychain';
import { createFakeSharing } from '../fakes/sharing';
import { downloadFile, pickDocument } from './browserFiles';
import { API_URL, fetchJson } from './devApi';
import { PreviewMapView } from './map/PreviewMapView';
import { PreviewTimePicker } from './PreviewTimePicker';

const SAMPLE_CONTACT = {
  status: 'picked',
  name: 'Maya Chen',
  phones: [
    { label: 'mobile', number: '(202) 555-0142' },
    { label: 'work', number: '(202) 555-0178' },
  ],
};

/** Builds the fakes, with persistent storage, browser files and the real server. */
export async function createPreviewServices() {
  const services = createFakeServices({
    server: {
      handleRequest: request => fetch(request),
      openWebSocket: url => new WebSocket(url),
    },
    database: createFakeDatabase({
      initialFile: await get('database'),
      saveFile: file => set('database', file),
      sqlJsConfig: { locateFile: () => sqliteWasmUrl },
    }),
    keychain: createFakeKeychain({
      secrets: await get('keychain'),
      saveSecrets: secrets => set('keychain', secrets),
    }),
    sharing: createDownloadSharing(),
    documents: { pickDocument },
    MapView: PreviewMapView,
    TimePicker: PreviewTimePicker,
  });
  services.config.apiUrl = API_URL;
  services.contacts.setPickResult(SAMPLE_CONTACT);
  await movePositionIntoCoverage(services.location);
  return services;
}

function createDownloadSharing() {
  const sharing = createFakeSharing();
  return {
    ...sharing,
    async shareFile(file) {
      await sharing.shareFile(file);
      downloadFile(file);
    },
  };
}

async function movePositionIntoCoverage(locationService) {
  try {
    const { south, west, north, east } = (await fetchJson('/coverage')).bounds;
    const { lat, lng } = await locationService.getCurrentPosition();
    if (lat < south || lat > north || lng < west || lng > east) {
      locationService.setPosition({ lat: (south + north) / 2, lng: (west + east) / 2 });
    }
  } catch (error) {
    console.warn(`The position stays in the sample town: ${error.message}`);
  }
}
