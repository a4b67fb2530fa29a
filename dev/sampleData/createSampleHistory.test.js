import { is } from 'superstruct';

import { DATA_SCHEMA_BY_TYPE } from '../../src/data/recordSchemas';
import { createSampleHistory } from './createSampleHistory';

const now = new Date(2027, 0, 9, 12);

it('gives the same history for the same seed', () => {
  const options = { dayCount: 30, seed: 7, now };

  expect(createSampleHistory(options)).toEqual(createSampleHistory(options));
});

it.each([0, 1, 7, 1825])('gives one drive a day for %i days', dayCount => {
  const records = createSampleHistory({ dayCount, now });

  expect(records.filter(record => record.type === 'driveSession')).toHaveLength(dayCount);
});

it('gives only valid records', () => {
  const records = createSampleHistory({ dayCount: 90, now });

  expect(records.filter(record => !is(record.data, DATA_SCHEMA_BY_TYPE[record.type]))).toEqual([]);
});
