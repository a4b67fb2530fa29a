import { v4 as createUuid } from 'uuid';
import { createDriveSession } from '../../src/domain/driveSession';

export function createStepRecord(fields) {
  const data = { title: 'Cross short bridge', situation: 'bridges', level: 2, order: 0, ...fields };
  return { type: 'step', id: createUuid(), data };
}

/** Creates a drive of stepRecord. It has no reflection unless `fields` sets comfort and outcome. */
export function createDriveRecord(stepRecord, fields) {
  const step = { id: stepRecord.id, ...stepRecord.data };
  const { id, ...data } = createDriveSession(step, new Date('2027-01-05T10:00:00Z'));
  return { type: 'driveSession', id, data: { ...data, ...fields } };
}
