import { createHash } from "node:crypto";
import { seededRandom } from "../../../../dev/generator/random";

/** All of a schedule's choices and ids, so that its seed replays it. */
export function createDice(seed) {
  const random = seededRandom(seed);
  let ids = 0;
  return {
    chance: (odds) => random() < odds,
    between: (low, high) => low + Math.floor(random() * (high - low + 1)),
    pick: (items) => items[Math.floor(random() * items.length)],
    /** One key of `weights`, each as likely as its share. */
    weighted(weights: Record<string, number>) {
      let left = random() * Object.values(weights).reduce((sum, weight) => sum + weight, 0);
      return Object.keys(weights).find((key) => {
        left -= weights[key];
        return left < 0;
      });
    },
    id: () =>
      createHash("md5")
        .update(`${seed} ${ids++}`)
        .digest("hex")
        .replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-"),
  };
}
