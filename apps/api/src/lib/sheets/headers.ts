import { NO_FIELD } from "@rollaway/contracts";

/** The headers that each field goes by, the likeliest first. */
export type Vocabulary = Record<string, readonly string[]>;

const MAX_HEADER_LENGTH = 100;

const REWORDINGS: [RegExp, string][] = [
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
function headerKey(header: string): string {
  const plain = header
    .normalize("NFKD")
    .replace(/(?<=[a-z]{2})(?=[A-Z])/g, " ")
    .toLowerCase();
  const reworded = REWORDINGS.reduce((text, [pattern, word]) => text.replace(pattern, word), plain);
  const words = new Set(reworded.split(" ").filter(Boolean));
  if (words.size > 1) words.delete("name");
  return [...words].sort().join(" ");
}

/** Gives each of a row's cells the field that it names as a header, and each field to one cell at most. */
export function headerMatcher(vocabulary: Vocabulary): (cells: readonly string[]) => string[] {
  const guesses = Object.entries(vocabulary)
    .flatMap(([field, headers]) => headers.map((header, rank) => ({ field, rank, key: headerKey(header) })))
    .sort((a, b) => a.rank - b.rank);
  return (cells) => {
    const fields = cells.map(() => NO_FIELD);
    const headers = cells.map((cell) => cell.slice(0, MAX_HEADER_LENGTH));
    // Brackets may say whose a column is, as in "Name (parent)", or only how to fill it in.
    for (const spellings of [headers, headers.map((header) => header.replace(/[([].*/, ""))]) {
      const keys = spellings.map((spelling) => spelling && headerKey(spelling));
      for (const guess of guesses) {
        const column = keys.findIndex((key, index) => key === guess.key && fields[index] === NO_FIELD);
        if (column >= 0 && !fields.includes(guess.field)) fields[column] = guess.field;
      }
    }
    return fields;
  };
}
