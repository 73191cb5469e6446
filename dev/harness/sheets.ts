import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { fromBufferPromise } from "yauzl";
import { createZipStream } from "../../apps/api/src/lib/zip";

const FIRST_NAMES = ["Ada", "Bo", "Cy", "Dev", "Eli", "Finn", "Gia", "Hana", "Ivo", "Zoë"];
const PARENT_NAMES = ["Alex", "Chris", "Jo", "Kim", "Robin"];
const LAST_NAMES = ["Abara", "Berg", "Costa", "Dunne", "Ek", "Faber", "Gill", "Haas", "Ito", "Jovic", "Kaya", "Lund"];

/** Builds a CSV roster with unique names, in which each pair of athletes shares one parent. */
export function buildRosterCsv(athleteCount: number): string {
  const lines = Array.from({ length: athleteCount }, (_, index) => {
    const familyIndex = Math.floor(index / 2);
    const suffix = Math.floor(index / (FIRST_NAMES.length * LAST_NAMES.length)) || "";
    const lastName = `${LAST_NAMES[Math.floor(index / FIRST_NAMES.length) % LAST_NAMES.length]}${suffix}`;
    return [
      `${FIRST_NAMES[index % FIRST_NAMES.length]} ${lastName}`,
      2010 + (index % 9),
      index % 3 ? "regular" : "goofy",
      `Crew ${1 + (index % 15)}`,
      `${PARENT_NAMES[familyIndex % PARENT_NAMES.length]} ${lastName}`,
      `family${familyIndex}@rollaway.test`,
    ].join();
  });
  return ["Athlete,Birth year,Stance,Groups,Parent,Parent e-mail", ...lines].join("\n");
}

/** A string that starts with `#` becomes an error cell. */
type CellValue = string | number | Date;

const RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

function buildCellXml(value: CellValue, address: string): string {
  if (value === "") return "";
  if (value instanceof Date) return `<c r="${address}" s="1"><v>${value.getTime() / 86_400_000 + 25_569}</v></c>`;
  if (typeof value === "number") return `<c r="${address}"><v>${value.toPrecision(17)}</v></c>`;
  if (value.startsWith("#")) return `<c r="${address}" t="e"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function buildRowXml(values: CellValue[], rowIndex: number): string {
  const cells = values.map((value, column) =>
    buildCellXml(value, `${String.fromCharCode(65 + column)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cells.join("")}</row>`;
}

/** Builds an XLSX file. Each value of `sheets` is rows of up to 26 cells, or the raw XML of the rows. */
export function buildWorkbook(sheets: Record<string, CellValue[][] | string>): Promise<Buffer> {
  const names = Object.keys(sheets);
  const sheetTags = names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`);
  const relationshipTags = names.map(
    (_, index) =>
      `<Relationship Id="s${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const files: Record<string, string> = {
    "xl/workbook.xml": `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetTags.join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${relationshipTags.join("")}<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    "xl/styles.xml": `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  for (const [index, rows] of Object.values(sheets).entries()) {
    const rowsXml = typeof rows === "string" ? rows : rows.map(buildRowXml).join("");
    files[`xl/worksheets/sheet${index}.xml`] = `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
  }
  const entries = Object.entries(files).map(([name, xml]) => ({ name, content: [xml] }));
  return buffer(createZipStream(Readable.from(entries)));
}

/** Returns the content of each zip entry by its name. */
export async function extractZip(bytes: Buffer): Promise<Record<string, Buffer>> {
  const zip = await fromBufferPromise(bytes);
  const files: Record<string, Buffer> = {};
  for await (const entry of zip.eachEntry()) {
    files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  }
  return files;
}
