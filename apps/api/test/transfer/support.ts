import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { foundAcademy } from "../../../../dev/harness/person";
import { zipStream } from "../../src/lib/zip";

export function importerFor(admin) {
  const send = async (kind, file, query) =>
    (await admin.call("importSheet", { params: { kind }, query }, { bytes: Buffer.from(file), timeoutMs: 60_000 }))
      .item;
  const save = (kind, file, query = {}) => send(kind, file, { ...query, commit: "true" });
  return {
    admin,
    save,
    preview: (kind, file, query = {}) => send(kind, file, query),
    refusal: (kind, file, query = {}) =>
      save(kind, file, query).then(
        () => Promise.reject(new Error("The file was saved.")),
        (error) => error,
      ),
    members: async (role) => (await admin.call("listMembers", {})).items.filter((member) => member.role === role),
  };
}

export const newAcademy = async (server) => importerFor(await foundAcademy(server.url));

export const totalsOf = ({ totals }) => totals.map(({ count, noun, outcome }) => `${count} ${noun} ${outcome}`).sort();
export const problemsOf = ({ problems }) => problems.map(({ message }) => message);

function cellXml(value, address) {
  if (value === "" || value === null) return "";
  if (value instanceof Date) return `<c r="${address}" s="1"><v>${value.getTime() / 86_400_000 + 25_569}</v></c>`;
  if (typeof value === "number") return `<c r="${address}"><v>${value.toPrecision(17)}</v></c>`;
  if (value.startsWith("#")) return `<c r="${address}" t="e"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

const rowsXml = (rows) =>
  rows
    .map(
      (cells, at) =>
        `<row r="${at + 1}">${cells.map((value, column) => cellXml(value, "ABCDEFGHIJ"[column] + (at + 1))).join("")}</row>`,
    )
    .join("");

/** An XLSX file. Each sheet is rows of cells, or the XML of its rows. */
export function workbook(sheets) {
  const names = Object.keys(sheets);
  const relationships = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const parts = {
    "xl/workbook.xml": `<workbook xmlns:r="${relationships}"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`).join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${names.map((_, at) => `<Relationship Id="s${at}" Type="${relationships}/worksheet" Target="worksheets/sheet${at}.xml"/>`).join("")}<Relationship Id="styles" Type="${relationships}/styles" Target="styles.xml"/></Relationships>`,
    "xl/styles.xml": `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  for (const [at, rows] of Object.values(sheets).entries())
    parts[`xl/worksheets/sheet${at}.xml`] =
      `<worksheet><sheetData>${Array.isArray(rows) ? rowsXml(rows) : rows}</sheetData></worksheet>`;
  return buffer(zipStream(Readable.from(Object.entries(parts).map(([name, xml]) => ({ name, content: [xml] })))));
}
