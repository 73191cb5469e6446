import { createHash } from "node:crypto";
import { seededRandom } from "../../../../dev/generator/random";

/** The source of every choice and client-made id in a schedule, so that `seed` reproduces it. */
export function createRandom(seed) {
  const nextFloat = seededRandom(seed);
  let idCount = 0;
  return {
    nextBoolean: (probability) => nextFloat() < probability,
    /** Includes both `min` and `max`. */
    nextInteger: (min, max) => min + Math.floor(nextFloat() * (max - min + 1)),
    pickItem: (items) => items[Math.floor(nextFloat() * items.length)],

    /** Returns a key with probability proportional to its weight, or undefined if every weight is 0. */
    pickWeightedKey(weights: Record<string, number>) {
      let remainder = nextFloat() * Object.values(weights).reduce((sum, weight) => sum + weight, 0);
      for (const [key, weight] of Object.entries(weights)) {
        remainder -= weight;
        if (remainder < 0) return key;
      }
    },

    nextId() {
      const hash = createHash("md5").update(`${seed} ${idCount++}`).digest("hex");
      return hash.replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
    },
  };
}
