import Wifi from 'lucide-react-native/icons/wifi';
import { Card } from './Card';
import { SegmentedControl } from './SegmentedControl';

const CONNECTION_STATES = { Online: true, Offline: false };
const SERVER_FAULTS = {
  Normal: {},
  Slow: { delayMs: 3000 },
  Timeout: { delayMs: 60_000 },
  'HTTP 503': { refusal: { status: 503, code: 'unavailable' } },
  'HTTP 401': { refusal: { status: 401, code: 'unauthorized' } },
};

export function NetworkCard({ network }) {
  function handleFaultChange({ delayMs = 0, refusal = null }) {
    network.setDelayMs(delayMs);
    network.setRefusal(refusal);
  }

  return (
    <Card icon={Wifi} title="Network">
      <SegmentedControl
        label="Connection"
        options={CONNECTION_STATES}
        onChange={network.setOnline}
      />
      <SegmentedControl label="Server" options={SERVER_FAULTS} onChange={handleFaultChange} />
    </Card>
  );
}
