import Gauge from 'lucide-react-native/icons/gauge';
import { Card } from './Card';
import { SegmentedControl } from './SegmentedControl';

const SPEEDS_KPH = { Parked: 0, '5 km/h': 5, '50 km/h': 50, 'No signal': null };
const PERMISSION_STATUSES = {
  Granted: 'granted',
  Ask: 'denied',
  Blocked: 'blocked',
  Approximate: 'approximate',
  Off: 'unavailable',
};

export function LocationCard({ location }) {
  return (
    <Card icon={Gauge} title="Location">
      <SegmentedControl label="Speed" options={SPEEDS_KPH} onChange={location.setSpeedKph} />
      <SegmentedControl
        label="Permission"
        options={PERMISSION_STATUSES}
        onChange={location.setPermissionStatus}
      />
    </Card>
  );
}
