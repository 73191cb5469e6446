const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });
const numberFormat = new Intl.NumberFormat("en");

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function nounFor(count: number, one: string, many = `${one}s`): string {
  return count === 1 ? one : many;
}

/** `1 skill`, `1,204 skills` */
export function counted(count: number, one: string, many?: string): string {
  return `${formatNumber(count)} ${nounFor(count, one, many)}`;
}

/** Joins the parts that are there: `Sat 9 Jan · 10:00` */
export function dotted(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function sortedByText<Item>(items: readonly Item[], textOf: (item: Item) => string): Item[] {
  return [...items].sort((a, b) => collator.compare(textOf(a), textOf(b)));
}

function searchable(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();
}

/** Every word typed is in the text, whatever its case or accents: `zoe mul` finds Zoë Müller. */
export function matchesSearch(text: string, search: string): boolean {
  const haystack = searchable(text);
  return searchable(search)
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}

export function getFirstName(fullName: string): string {
  return fullName.split(" ")[0] ?? fullName;
}

/** The first name of `fullName`, or all of it when another of `peerNames` has the same first name. */
export function getShortName(fullName: string, peerNames: readonly string[]): string {
  const firstName = getFirstName(fullName);
  const isAmbiguous = peerNames.some((name) => name !== fullName && getFirstName(name) === firstName);
  return isAmbiguous ? fullName : firstName;
}

export function initialsOf(name: string): string {
  const [first, ...rest] = name.trim().split(/\s+/);
  return [first, rest.at(-1)]
    .map((word) => [...(word ?? "")][0] ?? "")
    .join("")
    .toUpperCase();
}

/** A number as people type it, with a decimal comma or point. Null when empty, NaN when it isn't one. */
export function parseTypedNumber(text: string): number | null {
  const typed = text.trim();
  if (typed === "") return null;
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(typed) ? Number(typed.replace(",", ".")) : Number.NaN;
}
