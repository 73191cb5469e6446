/** Calls take effect in the order made. One key's write is all or nothing; a write of several keys need not be. */
export interface KeyValueStorage {
  keys(prefix: string): Promise<string[]>;
  read(keys: string[]): Promise<(string | undefined)[]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | undefined> {
  const [text] = await storage.read([key]);
  return text === undefined ? undefined : JSON.parse(text);
}

/** Parses the value of every key that starts with `prefix`. */
export async function readJsonByPrefix<Value>(storage: KeyValueStorage, prefix: string): Promise<Value[]> {
  const texts = await storage.read(await storage.keys(prefix));
  return texts.flatMap((text) => (text ? [JSON.parse(text)] : []));
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.write([[key, JSON.stringify(value)]]);
}

export async function removePrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  await storage.remove(await storage.keys(prefix));
}
