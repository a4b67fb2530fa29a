// A batch of this size uploads within the request timeout on a slow mobile connection.
const TARGET_BATCH_LENGTH = 256 * 1024;
// The server rejects a larger record, and a much larger one would fail its whole request.
const MAX_RECORD_LENGTH = 1024 * 1024;

/** Groups records by JSON length, leaving out those that exceed MAX_RECORD_LENGTH. */
export function splitIntoBatches(records) {
  const batches = [];
  let batchLength = Infinity;
  for (const record of records) {
    const recordLength = JSON.stringify(record).length;
    if (recordLength > MAX_RECORD_LENGTH) {
      continue;
    }
    if (batchLength + recordLength > TARGET_BATCH_LENGTH) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1).push(record);
    batchLength += recordLength;
  }
  return batches;
}
