import { IMPORT_FIELDS } from "@rollaway/contracts";
import fc from "fast-check";
import Papa from "papaparse";
import { beforeAll, describe, expect, test } from "vitest";
import { buildRosterCsv, buildWorkbook } from "../../../../dev/harness/sheets";
import { serverForFile } from "../support/server";
import { createEmptyAcademy, getProblems, getTotals } from "./support";

const server = serverForFile();
let academy = null;
const ADD_ATHLETES = { newAthletes: "add" };

const FIXTURES = {
  roster: [
    ["Athlete", "Birth year", "Stance", "Groups", "Parent", "Parent e-mail"],
    ["José Muñoz", 2016, "goofy", "Groms, Park team", "Inés Muñoz", "ines@example.com"],
    ["Søren O’Neil", 2014, "", "Groms", "", ""],
  ],
  curriculum: [
    ["Discipline", "Level", "Skill", "Description", "Landings", "Window"],
    ["BMX", "Level 1", "Bunny hop", 'Front first, then the "back"; 30° is enough', 7, 10],
    ["Skate", "Level 2", "50-50", "", "", ""],
  ],
  states: [
    ["Athlete", "Skill", "State"],
    ["José Muñoz", "Ollie", "mastered"],
    ["Søren O’Neil", "Ollie", "Learning"],
  ],
  results: [
    ["Competition", "Date", "Athlete", "Placing", "Score"],
    ["Coupe d'été", "2024-07-30", "José Muñoz", 1, 91.21],
    ["Coupe d'été", "2024-07-30", "Søren O’Neil", 12, 64.3],
  ],
};

const buildCsv = (rows, options = {}) => Papa.unparse(rows, { newline: "\n", ...options });
const addTitleRows = (rows) => [["Spring term"], ["Exported", "today"], [""], ...rows];

const FILE_FORMATS = {
  semicolons: (rows) => buildCsv(rows, { delimiter: ";" }),
  tabs: (rows) => buildCsv(rows, { delimiter: "\t" }),
  "a byte-order mark and Windows line ends": (rows) => `\ufeff${buildCsv(rows, { newline: "\r\n" })}\r\n`,
  "old Mac line ends": (rows) => buildCsv(rows, { newline: "\r" }),
  "Windows-1252": (rows) => Buffer.from(buildCsv(rows).replaceAll("’", "\x92"), "latin1"),
  "UTF-16": (rows) => Buffer.from(`\ufeff${buildCsv(rows, { delimiter: "\t" })}`, "utf16le"),
  "big-endian UTF-16": (rows) => Buffer.from(`\ufeff${buildCsv(rows)}`, "utf16le").swap16(),
  "accents stored apart": (rows) => buildCsv(rows).normalize("NFD"),
  "headers in capitals": ([header, ...rows]) => buildCsv([header.map((cell) => cell.toUpperCase()), ...rows]),
  "stray spaces": (rows) => buildCsv(rows.map((cells) => cells.map((cell) => ` ${cell}\u00a0`))),
  "a space after each comma": (rows) => buildCsv(rows, { delimiter: ", ", quotes: true }),
  "titles and a sep= line": (rows) => `sep=;\n${buildCsv(addTitleRows(rows), { delimiter: ";" })}`,
  "divider rows": ([header, ...rows]) => buildCsv([header, header.map(() => "---"), ...rows, ["====="]]),
  "empty rows": (rows) => buildCsv(rows.flatMap((cells) => [cells, cells.map(() => "")])),
  "a comma after each row": (rows) => buildCsv(rows.map((cells, index) => (index > 0 ? [...cells, ""] : cells))),
  "a repeated header and a total": (rows) => buildCsv([...rows, rows[0], ["Total", 2]]),
  "reversed and unknown columns": (rows) => buildCsv(rows.map((cells) => [...cells, "Shoe size"].reverse())),
  XLSX: (rows) => buildWorkbook({ "Read me": [["Fill in the next sheet"]], Data: addTitleRows(rows) }),
};

const omitRowNumbers = ({ lines, problems, questions }) => ({
  problems,
  unanswered: questions.filter(({ answer }) => !answer),
  lines: lines.map(({ row: _, ...line }) => line),
});

beforeAll(async () => {
  academy = await createEmptyAcademy(server);
  await academy.commitFile("curriculum", "Discipline,Level,Skill\nSkate,Level 1,Ollie");
});

describe.each(Object.keys(FIXTURES))("%s", (kind) => {
  test.each(Object.keys(FILE_FORMATS))("reads the same with %s", async (format) => {
    const expected = omitRowNumbers(await academy.previewFile(kind, buildCsv(FIXTURES[kind]), ADD_ATHLETES));
    expect(expected).toMatchObject({ problems: [], unanswered: [] });
    expect(expected.lines.length).toBeGreaterThan(2);
    expect(
      omitRowNumbers(await academy.previewFile(kind, await FILE_FORMATS[format](FIXTURES[kind]), ADD_ATHLETES)),
    ).toEqual(expected);
  });
});

test("the templates import, one after another, with no question asked", async () => {
  const { commitFile } = await createEmptyAcademy(server);
  for (const kind of Object.keys(IMPORT_FIELDS)) {
    const reply = await fetch(`${server.url}/imports/${kind}/template`);
    expect(reply.headers.get("Content-Disposition")).toBe(`attachment; filename="rollaway-${kind}.csv"`);
    const result = await commitFile(kind, await reply.arrayBuffer());
    expect(result.columns.map(({ field }) => field)).not.toContain("-");
    expect(new Set(result.totals.map(({ outcome }) => outcome))).toEqual(new Set(["added"]));
  }
});

describe("columns", () => {
  test.each([
    ["Child's Name,D.O.B.,Class,Parent/Guardian,Email Address", "athlete,birthYear,groups,parent,parentEmail"],
    ["first_name,lastName,Date of birth (dd/mm/yyyy),Phone", "firstName,lastName,birthYear,-"],
    [
      "Rider,Email,Name (parent),Guardian 1 E-mail,Parent2,Parent 2 email",
      "athlete,email,parent,parentEmail,secondParent,secondParentEmail",
    ],
    [
      "Full name,Father,Father's email,Mother,Mother's email",
      "athlete,secondParent,secondParentEmail,parent,parentEmail",
    ],
    ["Name,Parent,Email,Parent,Email", "athlete,parent,parentEmail,secondParent,secondParentEmail"],
    ["Name,Email,Parent,Email", "athlete,email,parent,parentEmail"],
  ])("%s", async (header, fields) => {
    const { columns } = await academy.previewFile("roster", `${header}\nAda`);
    expect(columns.map(({ field }) => field).join()).toBe(fields);
  });

  describe("when no header is recognised", () => {
    const file = "Ada Berg;2015\nBo Berg;2017";
    const columns = "athlete,birthYear";

    test("the missing column is reported", async () => {
      expect(getProblems(await academy.previewFile("roster", file))).toEqual([
        "Row 1: No column is matched to Athlete.",
      ]);
    });

    test("the first row is asked about", async () => {
      expect((await academy.getCommitError("roster", file, { columns })).issues).toMatchObject([{ path: "firstRow" }]);
    });

    test.each([
      ["data", "2 athlete added"],
      ["header", "1 athlete added"],
    ])("firstRow=%s gives %s", async (firstRow, expectedTotal) => {
      expect(getTotals(await academy.previewFile("roster", file, { columns, firstRow }))).toEqual([expectedTotal]);
    });
  });

  test.each(["athlete,athlete", "constructor"])("columns=%s is rejected", async (columns) => {
    expect((await academy.getCommitError("roster", "Name\nAda", { columns })).issues).toMatchObject([
      { path: "columns" },
    ]);
  });

  test("a workbook with a sheet for each group asks which to import", async () => {
    const file = await buildWorkbook({ Monday: [["Name"], ["Ada"]], Friday: [["Name"], ["Bo"]] });
    expect((await academy.getCommitError("roster", file)).issues).toMatchObject([{ path: "sheet" }]);
    expect((await academy.previewFile("roster", file, { sheet: "Friday" })).lines).toMatchObject([{ title: "Bo" }]);
  });
});

describe("dates and numbers", () => {
  const buildResultsCsv = (...rows) =>
    buildCsv(
      [
        FIXTURES.results[0],
        ...rows.map(([date, placing, score], index) => [`Jam ${index}`, date, "Ada", placing, score]),
      ],
      {
        delimiter: ";",
      },
    );
  const previewDetails = async (noun, file, answers = {}) => {
    const { lines, problems } = await academy.previewFile("results", file, { ...ADD_ATHLETES, ...answers });
    expect(problems).toEqual([]);
    return lines.filter((line) => line.noun === noun).map(({ detail }) => detail);
  };

  test.each([
    ...[
      "30/07/2024",
      "7/30/2024",
      "30.7.24",
      "2024/07/30",
      "20240730",
      "45503",
      "30Jul2024",
      "30-Jul-24",
      "July 30, 2024",
    ],
    ...["Tuesday 30th of July 2024", "2024-07-30T23:30:00-05:00", "7/30/2024 9:00 AM"],
  ])("%s is 30 July", async (date) => {
    expect(await previewDetails("competition", buildResultsCsv([date]))).toEqual(["30 Jul 2024"]);
  });

  test("a workbook's date cell is never in doubt", async () => {
    const file = await buildWorkbook({ Results: [FIXTURES.results[0], ["Jam", new Date("2024-02-01"), "Ada"]] });
    expect(await previewDetails("competition", file)).toEqual(["1 Feb 2024"]);
  });

  test("an ambiguous date is asked about", async () => {
    expect(
      (await academy.getCommitError("results", buildResultsCsv(["01/02/2024"]), ADD_ATHLETES)).issues,
    ).toMatchObject([
      { path: "dateOrder", message: expect.stringMatching(/Row 2 .* 1 February 2024 or 2 January 2024/) },
    ]);
  });

  test("dateOrder resolves an ambiguous date", async () => {
    const file = buildResultsCsv(["01/02/2024"]);
    expect(await previewDetails("competition", file, { dateOrder: "month-first" })).toEqual(["2 Jan 2024"]);
  });

  test("an unambiguous date sets the order of its column", async () => {
    const file = buildResultsCsv(["01/02/2024"], ["13/02/2024"]);
    expect(await previewDetails("competition", file)).toEqual(["1 Feb 2024", "13 Feb 2024"]);
  });

  test("an ambiguous date in a column with both orders is asked about", async () => {
    const file = buildResultsCsv(["01/02/2024"], ["13/02/2024"], ["02/13/2024"]);
    expect((await academy.getCommitError("results", file, ADD_ATHLETES)).issues).toMatchObject([{ path: "dateOrder" }]);
  });

  test("a two-digit birth year of an adult is in the past", async () => {
    const year = new Date().getFullYear() - 60;
    const { lines } = await academy.previewFile("roster", `Name,DOB\nAda,14/03/${String(year).slice(2)}`);
    expect(lines).toMatchObject([{ detail: `Born ${year}` }]);
  });

  test("a birth date needs no order, since only its year is kept", async () => {
    const { lines, questions } = await academy.previewFile(
      "roster",
      "Name,DOB\nAda,01/02/2015\nBo,3 Sept 15\nCy,2015.0",
    );
    expect([questions, lines.map(({ detail }) => detail)]).toEqual([[], Array(3).fill("Born 2015")]);
  });

  test.each([
    ["1.0", "91,21", "Placing 1 · Score 91.21"],
    ["2nd", "1.234,5", "Placing 2 · Score 1234.5"],
    ["=3", "1,234.5", "Placing 3 · Score 1234.5"],
    ["DNF", "-", "No placing · DNF"],
  ])("placing %s with score %s is %s", async (placing, score, expected) => {
    expect(await previewDetails("result", buildResultsCsv(["2024-07-30", placing, score]))).toEqual([expected]);
  });

  test.each(["1,250", "1.250"])("the ambiguous score %s is asked about", async (score) => {
    const file = buildResultsCsv(["2024-07-30", "1", score]);
    expect((await academy.getCommitError("results", file, ADD_ATHLETES)).issues).toMatchObject([
      { path: "decimalMark" },
    ]);
  });

  test("decimalMark resolves an ambiguous score", async () => {
    const file = buildResultsCsv(["2024-07-30", "1", "1,250"]);
    expect(await previewDetails("result", file, { decimalMark: "point" })).toEqual(["Placing 1 · Score 1250"]);
  });
});

test("quoted line breaks survive in a file that is parsed in many chunks", async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => [
    "BMX",
    "Level 1",
    `Skill ${index}`,
    'A "line",\n'.repeat(10),
  ]);
  const preview = await academy.previewFile(
    "curriculum",
    buildCsv([FIXTURES.curriculum[0], ...rows], { quotes: true }),
  );
  expect(preview.problems).toEqual([]);
  expect(getTotals(preview)).toContain("3000 skill added");
});

test("trailing empty rows don't count towards the row limit", async () => {
  const preview = await academy.previewFile("roster", `Name;Born\nAda;2015\n${";\n".repeat(65_000)}`);
  expect(getTotals(preview)).toEqual(["1 athlete added"]);
});

describe("files that can't be imported", () => {
  test.each([
    ["an empty file", () => "", 400, /is empty/],
    ["only a header", () => "Athlete\n", 400, /Row 1: There are no rows/],
    ["an open quote", () => 'Athlete,Groups\nAda,Groms\n"Bo,Groms\nCy,Groms', 400, /Row 3: .*quotation mark/],
    ["a stray comma before empty cells", () => "Athlete,Groups,Parent\nAda,,\nBerg, Bo,,", 400, /Row 3: .*extra cell/],
    ["a NUL", () => "Athlete\nAda\0", 400, /Row 2: .*character/],
    [
      "a formula's error",
      () =>
        buildWorkbook({
          A: [
            ["Name", "Born"],
            ["Ada", "#REF!"],
          ],
        }),
      400,
      /Row 2: Birth year is “#REF!”/,
    ],
    ["an old Excel file", () => Buffer.from("d0cf11e0a1b11ae100000000", "hex"), 400, /isn't CSV or XLSX/],
    ["half a workbook", async () => (await buildWorkbook({ A: FIXTURES.roster })).subarray(0, 600), 400, /damaged/],
    ["over 5 MB", () => Buffer.alloc(5 * 2 ** 20 + 1, "a"), 413, /5 MB/],
    ["10,001 rows", () => buildRosterCsv(10_001), 413, /10,000 rows/],
    ["a million columns", () => `Athlete\n${"a,".repeat(1e6)}`, 413, /columns/],
    [
      "a workbook that unpacks to 31 MB",
      () => buildWorkbook({ A: " ".repeat(31e6) }),
      413,
      /unpacks to more than 30 MB/,
    ],
    [
      "a cell in a sheet's far corner",
      () => buildWorkbook({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      413,
      /too far/,
    ],
  ])("%s", async (_, buildFile, status, message) => {
    expect(await academy.getCommitError("roster", await buildFile())).toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
  });

  test("10,000 rows are within the limit", async () => {
    expect(getTotals(await academy.previewFile("roster", buildRosterCsv(10_000)))).toEqual([
      "10000 athlete added",
      "5000 parent added",
    ]);
  });

  test("no cell value causes a 500", async () => {
    const { commitFile } = await createEmptyAcademy(server);
    const value = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("1e999", "-1", "0000-01-01", "99999", "__proto__", "x".repeat(3000)),
    );
    const change = fc.record({
      kind: fc.constantFrom(...Object.keys(FIXTURES)),
      row: fc.nat(2),
      column: fc.nat(5),
      value,
    });
    await fc.assert(
      fc.asyncProperty(change, async ({ kind, row, column, value }) => {
        const rows = structuredClone(FIXTURES[kind]);
        rows[row][column] = value;
        await commitFile(kind, buildCsv(rows), ADD_ATHLETES).catch(({ status }) => expect(status).toBe(400));
      }),
      { seed: 7, numRuns: 120 },
    );
  });
});
