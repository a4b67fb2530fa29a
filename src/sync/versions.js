import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

const COUNTER_DIGIT_COUNT = 15;
const SUFFIX_BYTE_COUNT = 4;

/**
 * Creates a version that sorts after previousVersion as a string, even when nowMs is behind it.
 * @param {string | undefined} previousVersion
 */
export function createVersion(previousVersion, nowMs) {
  const previousCounter = Number(previousVersion?.slice(0, COUNTER_DIGIT_COUNT) ?? 0);
  const counter = String(Math.max(nowMs, previousCounter + 1)).padStart(COUNTER_DIGIT_COUNT, '0');
  return `${counter}-${bytesToHex(randomBytes(SUFFIX_BYTE_COUNT))}`;
}
