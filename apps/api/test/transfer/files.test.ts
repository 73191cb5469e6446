import { IMPORT_FIELDS } from "@rollaway/contracts";
import fc from "fast-check";
import Papa from "papaparse";
import { beforeAll, describe, expect, test } from "vitest";
import { makeRoster } from "../../../../dev/harness/sheets";
import { serverForFile } from "../support/server";
import { newAcademy, problemsOf, totalsOf, workbook } from "./support";

const server = serverForFile();
let academy = null;
const ADD = { newAthletes: "add" };

const SHEETS = {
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

const csv = (rows, options = {}) => Papa.unparse(rows, { newline: "\n", ...options });
const titled = (rows) => [["Spring term"], ["Exported", "today"], [""], ...rows];

const SAVINGS = {
  semicolons: (rows) => csv(rows, { delimiter: ";" }),
  tabs: (rows) => csv(rows, { delimiter: "\t" }),
  "a byte-order mark and Windows line ends": (rows) => `\ufeff${csv(rows, { newline: "\r\n" })}\r\n`,
  "old Mac line ends": (rows) => csv(rows, { newline: "\r" }),
  "Windows-1252": (rows) => Buffer.from(csv(rows).replaceAll("’", "\x92"), "latin1"),
  "UTF-16": (rows) => Buffer.from(`\ufeff${csv(rows, { delimiter: "\t" })}`, "utf16le"),
  "big-endian UTF-16": (rows) => Buffer.from(`\ufeff${csv(rows)}`, "utf16le").swap16(),
  "accents stored apart": (rows) => csv(rows).normalize("NFD"),
  "headers in capitals": ([header, ...rows]) => csv([header.map((cell) => cell.toUpperCase()), ...rows]),
  "stray spaces": (rows) => csv(rows.map((cells) => cells.map((cell) => ` ${cell}\u00a0`))),
  "a space after each comma": (rows) => csv(rows, { delimiter: ", ", quotes: true }),
  "titles and a sep= line": (rows) => `sep=;\n${csv(titled(rows), { delimiter: ";" })}`,
  "empty rows": (rows) => csv(rows.flatMap((cells) => [cells, cells.map(() => "")])),
  "a comma after each row": (rows) => csv(rows.map((cells, at) => (at ? [...cells, ""] : cells))),
  "a repeated header and a total": (rows) => csv([...rows, rows[0], ["Total", 2]]),
  "reversed and unknown columns": (rows) => csv(rows.map((cells) => [...cells, "Shoe size"].reverse())),
  XLSX: (rows) => workbook({ "Read me": [["Fill in the next sheet"]], Data: titled(rows) }),
};

const meaningOf = ({ lines, problems, questions }) => ({
  problems,
  open: questions.filter(({ answer }) => !answer),
  lines: lines.map(({ row: _, ...line }) => line),
});

beforeAll(async () => {
  academy = await newAcademy(server);
  await academy.save("curriculum", "Discipline,Level,Skill\nSkate,Level 1,Ollie");
});

describe.each(Object.keys(SHEETS))("%s", (kind) => {
  test.each(Object.keys(SAVINGS))("reads the same with %s", async (saving) => {
    const plain = meaningOf(await academy.preview(kind, csv(SHEETS[kind]), ADD));
    expect(plain).toMatchObject({ problems: [], open: [] });
    expect(plain.lines.length).toBeGreaterThan(2);
    expect(meaningOf(await academy.preview(kind, await SAVINGS[saving](SHEETS[kind]), ADD))).toEqual(plain);
  });
});

test("the templates import, one after another, with no question asked", async () => {
  const { save } = await newAcademy(server);
  for (const kind of Object.keys(IMPORT_FIELDS)) {
    const reply = await fetch(`${server.url}/imports/${kind}/template`);
    expect(reply.headers.get("Content-Disposition")).toBe(`attachment; filename="rollaway-${kind}.csv"`);
    const result = await save(kind, await reply.arrayBuffer());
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
    const { columns } = await academy.preview("roster", `${header}\nAda`);
    expect(columns.map(({ field }) => field).join()).toBe(fields);
  });

  test("unknown headers are matched by hand, and a first row that may be a child is asked about", async () => {
    const file = "Ada Berg;2015\nBo Berg;2017";
    expect(problemsOf(await academy.preview("roster", file))).toEqual(["Row 1: No column is matched to Athlete."]);
    const columns = "athlete,birthYear";
    expect((await academy.refusal("roster", file, { columns })).issues).toMatchObject([{ path: "firstRow" }]);
    expect(totalsOf(await academy.preview("roster", file, { columns, firstRow: "data" }))).toEqual(["2 athlete added"]);
    expect(totalsOf(await academy.preview("roster", file, { columns, firstRow: "header" }))).toEqual([
      "1 athlete added",
    ]);
    for (const wrong of ["athlete,athlete", "constructor"])
      expect((await academy.refusal("roster", file, { columns: wrong })).issues).toMatchObject([{ path: "columns" }]);
  });

  test("a workbook with a sheet for each group asks which to import", async () => {
    const file = await workbook({ Monday: [["Name"], ["Ada"]], Friday: [["Name"], ["Bo"]] });
    expect((await academy.refusal("roster", file)).issues).toMatchObject([{ path: "sheet" }]);
    expect((await academy.preview("roster", file, { sheet: "Friday" })).lines).toMatchObject([{ title: "Bo" }]);
  });
});

describe("dates and numbers", () => {
  const sheetOf = (...rows) =>
    csv([SHEETS.results[0], ...rows.map(([date, placing, score], at) => [`Jam ${at}`, date, "Ada", placing, score])], {
      delimiter: ";",
    });
  const read = async (noun, file, answers = {}) => {
    const { lines, problems } = await academy.preview("results", file, { ...ADD, ...answers });
    expect(problems).toEqual([]);
    return lines.filter((line) => line.noun === noun).map(({ detail }) => detail);
  };

  test.each([
    ...["30/07/2024", "7/30/2024", "30.7.24", "2024/07/30", "20240730", "45503", "30-Jul-24", "July 30, 2024"],
    ...["Tuesday 30th of July 2024", "2024-07-30T23:30:00-05:00", "7/30/2024 9:00 AM"],
  ])("%s is 30 July", async (date) => {
    expect(await read("competition", sheetOf([date]))).toEqual(["30 Jul 2024"]);
  });

  test("a workbook's date cell is never in doubt", async () => {
    const file = await workbook({ Results: [SHEETS.results[0], ["Jam", new Date("2024-02-01"), "Ada"]] });
    expect(await read("competition", file)).toEqual(["1 Feb 2024"]);
  });

  test("a date that could be either is asked about, unless its column shows the order", async () => {
    const file = sheetOf(["01/02/2024"]);
    expect((await academy.refusal("results", file, ADD)).issues).toMatchObject([
      { path: "dateOrder", message: expect.stringMatching(/Row 2 .* 1 February 2024 or 2 January 2024/) },
    ]);
    expect(await read("competition", file, { dateOrder: "month-first" })).toEqual(["2 Jan 2024"]);
    expect(await read("competition", sheetOf(["01/02/2024"], ["13/02/2024"]))).toEqual(["1 Feb 2024", "13 Feb 2024"]);
    const mixed = sheetOf(["01/02/2024"], ["13/02/2024"], ["02/13/2024"]);
    expect((await academy.refusal("results", mixed, ADD)).issues).toMatchObject([{ path: "dateOrder" }]);
  });

  test("a birth date needs no order, since only its year is kept", async () => {
    const { lines, questions } = await academy.preview("roster", "Name,DOB\nAda,01/02/2015\nBo,3 Sept 15\nCy,2015.0");
    expect([questions, lines.map(({ detail }) => detail)]).toEqual([[], Array(3).fill("Born 2015")]);
  });

  test("placings and scores are read as people write them", async () => {
    const day = "2024-07-30";
    expect(
      await read(
        "result",
        sheetOf([day, "1.0", "91,21"], [day, "2nd", "1.234,5"], [day, "=3", "9,125"], [day, "DNF", "-"]),
      ),
    ).toEqual(["Placing 1 · Score 91.21", "Placing 2 · Score 1234.5", "Placing 3 · Score 9.125", "No placing · DNF"]);
    const file = sheetOf([day, "1,0", "1,250"]);
    expect((await academy.refusal("results", file, ADD)).issues).toMatchObject([{ path: "decimalMark" }]);
    expect(await read("result", file, { decimalMark: "point" })).toEqual(["Placing 1 · Score 1250"]);
  });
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
        workbook({
          A: [
            ["Name", "Born"],
            ["Ada", "#REF!"],
          ],
        }),
      400,
      /Row 2: Birth year is “#REF!”/,
    ],
    ["an old Excel file", () => Buffer.from("d0cf11e0a1b11ae100000000", "hex"), 400, /isn't CSV or XLSX/],
    ["half a workbook", async () => (await workbook({ A: SHEETS.roster })).subarray(0, 600), 400, /damaged/],
    ["over 5 MB", () => Buffer.alloc(5 * 2 ** 20 + 1, "a"), 413, /5 MB/],
    ["10,001 rows", () => makeRoster(10_001), 413, /10,000 rows/],
    ["a million columns", () => `Athlete\n${"a,".repeat(1e6)}`, 413, /columns/],
    ["a workbook that unpacks to 31 MB", () => workbook({ A: " ".repeat(31e6) }), 413, /unpacks to more than 30 MB/],
    [
      "a cell in a sheet's far corner",
      () => workbook({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      413,
      /too far/,
    ],
  ])("%s", async (_, make, status, message) => {
    expect(await academy.refusal("roster", await make())).toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
  });

  test("10,000 rows are within the limit", async () => {
    expect(totalsOf(await academy.preview("roster", makeRoster(10_000)))).toEqual([
      "10000 athlete added",
      "5000 parent added",
    ]);
  });

  test("no cell, however odd, gets a 500", async () => {
    const { save } = await newAcademy(server);
    const odd = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("1e999", "-1", "0000-01-01", "99999", "__proto__", "x".repeat(3000)),
    );
    const change = fc.record({ kind: fc.constantFrom(...Object.keys(SHEETS)), row: fc.nat(2), column: fc.nat(5), odd });
    await fc.assert(
      fc.asyncProperty(change, async ({ kind, row, column, odd }) => {
        const rows = structuredClone(SHEETS[kind]);
        rows[row][column] = odd;
        await save(kind, csv(rows), ADD).catch(({ status }) => expect(status).toBe(400));
      }),
      { seed: 7, numRuns: 120 },
    );
  });
});
