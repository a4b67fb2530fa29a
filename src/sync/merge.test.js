import vectors from '../../server/testdata/merge-vectors.json';
import { mergeRecords } from './merge';

it.each(vectors)('$name', ({ local, remote, expected }) => {
  expect(mergeRecords(local, remote)).toEqual(expected);
  expect(mergeRecords(remote, local)).toEqual(expected);
});
