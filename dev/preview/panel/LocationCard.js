import Gauge from 'lucide-react-native/icons/gauge';
import { SPEED_PRESETS_KPH } from '../../fakes/location';
import { Card } from './Card';
import { SegmentedControl } from './SegmentedControl';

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
      <SegmentedControl label="Speed" options={SPEED_PRESETS_KPH} onChange={location.setSpeedKph} />
      <SegmentedControl
        label="Permission"
        options={PERMISSION_STATUSES}
        onChange={location.setPermissionStatus}
      />
    </Card>
  );
}
