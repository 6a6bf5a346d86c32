import { encodeRandomId, RANDOM_ID_BYTE_COUNT } from '@vitrine/domain';
import seedrandom from 'seedrandom';

/** Creates random values that depend on `seed` alone. */
export function createRandomSource(seed: string) {
  const getFraction = seedrandom(seed);
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    getId: () =>
      encodeRandomId(Uint8Array.from({ length: RANDOM_ID_BYTE_COUNT }, () => getInteger(0, 255))),
    pickValue: <Value>(values: readonly Value[]) =>
      values[getInteger(0, values.length - 1)] as Value,
    /** Returns `value` with the given probability, otherwise null. */
    keepValue: <Value>(probability: number, value: Value) =>
      getFraction() < probability ? value : null,
  };
}
export type RandomSource = ReturnType<typeof createRandomSource>;
