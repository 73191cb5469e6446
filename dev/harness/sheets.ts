import { buffer } from "node:stream/consumers";
import { fromBufferPromise } from "yauzl";

const FIRST_NAMES = ["Ada", "Bo", "Cy", "Dev", "Eli", "Finn", "Gia", "Hana", "Ivo", "Zoë"];
const FAMILY_NAMES = ["Abara", "Berg", "Costa", "Dunne", "Ek", "Faber", "Gill", "Haas", "Ito", "Jovic", "Kaya", "Lund"];

/** A CSV roster in which every two athletes are siblings with one parent. */
export function makeRoster(athletes: number): string {
  const lines = Array.from({ length: athletes }, (_, index) => {
    const family = Math.floor(index / 2);
    const round = Math.floor(index / (FIRST_NAMES.length * FAMILY_NAMES.length));
    const surname = `${FAMILY_NAMES[Math.floor(index / FIRST_NAMES.length) % FAMILY_NAMES.length]}${round || ""}`;
    return [
      `${FIRST_NAMES[index % FIRST_NAMES.length]} ${surname}`,
      2010 + (index % 9),
      index % 3 ? "regular" : "goofy",
      `Crew ${1 + (index % 15)}`,
      `${["Alex", "Chris", "Jo", "Kim", "Robin"][family % 5]} ${surname}`,
      `family${family}@rollaway.test`,
    ].join();
  });
  return ["Athlete,Birth year,Stance,Groups,Parent,Parent e-mail", ...lines].join("\n");
}

/** Each file of a zip, by its name. */
export async function unzip(bytes: Buffer): Promise<Record<string, Buffer>> {
  const zip = await fromBufferPromise(bytes);
  const files: Record<string, Buffer> = {};
  for await (const entry of zip.eachEntry())
    files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  return files;
}
