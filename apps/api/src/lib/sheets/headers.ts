import { NO_FIELD } from "@rollaway/contracts";

/** The accepted headers of each field, in order of preference. */
export type HeaderAliases = Record<string, readonly string[]>;

/** Returns the field of each cell, or `NO_FIELD`. A field is assigned to one cell at most. */
export type HeaderMatcher = (cells: readonly string[]) => string[];

const MAX_HEADER_LENGTH = 100;

const REPLACEMENTS: [RegExp, string][] = [
  [/\p{M}|['’]s\b|\(s\)/gu, ""],
  [/[^\p{L}\d]+|(?<=\p{L})(?=\d)/gu, " "],
  [/\b(e ?)?mail( address)?\b/g, "email"],
  [/\b(first ?name|forename|given name)s?\b/g, "firstname"],
  [/\b(last ?name|surname|family name)\b/g, "lastname"],
  [/\b(rider|skater|student|pupil|child|kid|participant|member|competitor)\b/g, "athlete"],
  [/\b(guardian|carer|mother|mum|mom)\b/g, "parent"],
  [/\b(father|dad)\b/g, "parent 2"],
  [/\b(second|secondary|2nd)\b/g, "2"],
  [/\b(first|primary|1st) (?=parent|email)|(?<=parent|email|name) 1\b|\b(of|the|full)\b/g, ""],
];

/** `Guardian 1's E-mail` and `email (parent)` have the same key. */
export function getHeaderKey(header: string): string {
  let text = header
    .slice(0, MAX_HEADER_LENGTH)
    .normalize("NFKD")
    .replace(/(?<=[a-z]{2})(?=[A-Z])/g, " ")
    .toLowerCase();
  for (const [pattern, replacement] of REPLACEMENTS) text = text.replace(pattern, replacement);
  const tokens = new Set(text.split(" ").filter(Boolean));
  if (tokens.size > 1) tokens.delete("name");
  return [...tokens].sort().join(" ");
}

export function createHeaderMatcher(aliases: HeaderAliases): HeaderMatcher {
  const candidates = Object.entries(aliases)
    .flatMap(([field, headers]) => headers.map((header, rank) => ({ field, rank, key: getHeaderKey(header) })))
    .sort((a, b) => a.rank - b.rank);
  return (cells) => {
    const fields = cells.map(() => NO_FIELD);
    // A bracketed suffix may qualify the field, as in "Name (parent)", or be only a hint, as in "Born (dd/mm/yyyy)".
    const headersWithoutSuffix = cells.map((header) => header.replace(/[([].*/, ""));
    for (const headers of [cells, headersWithoutSuffix]) {
      const keys = headers.map((header) => header && getHeaderKey(header));
      for (const candidate of candidates) {
        const column = keys.findIndex((key, index) => key === candidate.key && fields[index] === NO_FIELD);
        if (column >= 0 && !fields.includes(candidate.field)) fields[column] = candidate.field;
      }
    }
    return fields;
  };
}
