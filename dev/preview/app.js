import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createPreviewServices } from './createPreviewServices';
import { seedData } from './seedData';

/** Builds the object through which the panel and the browser tests control this page. */
function createDevice(services) {
  let root = null;

  return {
    services,
    startApp() {
      root = createRoot(document.getElementById('root'));
      root.render(<App services={services} />);
    },
    stopApp() {
      root.unmount();
    },
    seedData: options => seedData(services, options),
  };
}

createPreviewServices().then(services => {
  window.device = createDevice(services);
  window.parent.dispatchEvent(new CustomEvent('deviceready', { detail: window.device }));
  // A browser test adds ?deferStart to seed data and set the fakes before it calls startApp.
  if (!new URLSearchParams(window.location.search).has('deferStart')) {
    window.device.startApp();
  }
});
