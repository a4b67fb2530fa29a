import { clear } from 'idb-keyval';
import Database from 'lucide-react-native/icons/database';
import { Card } from './Card';

export function DataCard({ device }) {
  async function addSampleHistory(sampleDayCount) {
    device.stopApp();
    await device.seedData({ sampleDayCount });
    device.startApp();
  }

  async function handleErase() {
    device.stopApp();
    await clear();
    window.location.reload();
  }

  return (
    <Card icon={Database} title="Sample history">
      <div className="chips">
        <button onClick={() => addSampleHistory(7)}>Add one week</button>
        <button onClick={() => addSampleHistory(5 * 365)}>Add five years</button>
        <button className="danger" onClick={handleErase}>
          Erase phone
        </button>
      </div>
    </Card>
  );
}
