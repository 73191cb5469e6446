import { readdirSync } from "node:fs";

const files = readdirSync(import.meta.dirname).filter((name) => name.endsWith(".cases.ts"));
const areas = await Promise.all(files.map((name) => import(`${import.meta.dirname}/${name}`)));

export const cases = Object.assign({}, ...areas.map((area) => area.default));
