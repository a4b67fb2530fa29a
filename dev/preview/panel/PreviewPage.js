import { useEffect, useState } from 'react';
import { ActivityCards } from './ActivityCards';
import { AddressesCard } from './AddressesCard';
import { DataCard } from './DataCard';
import { DisplayCard, PHONE_SIZES } from './DisplayCard';
import { InboxCard } from './InboxCard';
import { LocationCard } from './LocationCard';
import { NetworkCard } from './NetworkCard';

export function PreviewPage() {
  const [device, setDevice] = useState(null);
  const [loadCount, setLoadCount] = useState(0);
  const [phoneSize, setPhoneSize] = useState(PHONE_SIZES.Standard);
  const [colorScheme, setColorScheme] = useState('light');

  useEffect(() => {
    function handleDeviceReady(event) {
      setDevice(event.detail);
      setLoadCount(count => count + 1);
      setPhoneSize(PHONE_SIZES.Standard);
      setColorScheme('light');
    }
    window.addEventListener('deviceready', handleDeviceReady);
    return () => window.removeEventListener('deviceready', handleDeviceReady);
  }, []);

  return (
    <main className="preview">
      <div className="phone">
        {/* A frame's color-scheme sets prefers-color-scheme inside it. */}
        <iframe title="Layby" src="./app.html" style={{ ...phoneSize, colorScheme }} />
      </div>
      <aside className="panel">
        <h1>
          Layby <em>preview</em>
        </h1>
        <p>The phone is simulated. The server is real.</p>
        {device ? (
          // A reloaded frame has new fakes, so the controls return to their defaults with it.
          <div key={loadCount} className="cards">
            <LocationCard location={device.services.location} />
            <NetworkCard network={device.services.network} />
            <DisplayCard
              display={device.services.display}
              onPhoneSizeChange={setPhoneSize}
              onColorSchemeChange={setColorScheme}
            />
            <DataCard device={device} />
            <AddressesCard />
            <InboxCard />
            <ActivityCards services={device.services} />
          </div>
        ) : null}
      </aside>
    </main>
  );
}
