const UINT32_RANGE = 2 ** 32;

// The entry points install this global with react-native-get-random-values.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

function getRandomUint32(): number {
  return new DataView(crypto.getRandomValues(new Uint8Array(4)).buffer).getUint32(0);
}

/**
 * Returns a uniformly distributed integer from 0 to `length - 1`. Samples at or above the largest
 * multiple of `length` are rejected, because their remainders would favor the low indexes.
 */
export function selectRandomIndex(length: number, getSample = getRandomUint32): number {
  if (length < 1) {
    throw new RangeError(`length ${length} is less than 1`);
  }
  const rejectionLimit = UINT32_RANGE - (UINT32_RANGE % length);
  let sample = getSample();
  while (sample >= rejectionLimit) {
    sample = getSample();
  }
  return sample % length;
}
