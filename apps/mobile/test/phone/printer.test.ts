import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { phonePrinter } from "../../services/device/phonePrinter";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function createCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

/** Returns the file passed to the share sheet. */
async function sharePage(title, locale = "en-GB") {
  jest.spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions").mockReturnValue({ locale });
  printToFileAsync.mockImplementation(async ({ html }) => createCacheFile("printed.pdf", `PDF of ${html}`));
  await phonePrinter.printPage({ title, html: "the page" });
  return new File(shareAsync.mock.lastCall[0]);
}

test("the share sheet receives the page as a PDF", async () => {
  const file = await sharePage("Report");
  expect(await file.text()).toBe("PDF of the page");
  expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: "application/pdf", UTI: "com.adobe.pdf" });
});

test("the file name is the title without punctuation", async () => {
  const file = await sharePage("Report for Zoë O'Neil #1, Spring 2026/27");
  expect(decodeURIComponent(file.uri)).toMatch(/\/reports\/Report for Zoë O Neil 1 Spring 2026 27\.pdf$/);
});

test("sharing a PDF deletes the previous one", async () => {
  const previous = await sharePage("Report for Ava");
  await sharePage("Report for Groms");
  expect(previous.exists).toBe(false);
});

test("deleteFiles deletes the last shared PDF", async () => {
  const file = await sharePage("Report for Ava");
  await phonePrinter.deleteFiles();
  expect(file.exists).toBe(false);
});

test.each([
  ["en-GB", 595, 842],
  ["de-DE-u-ca-gregory", 595, 842],
  ["en-US", 612, 792],
  ["fr-CA", 612, 792],
])("the paper size for locale %s is %i by %i points", async (locale, width, height) => {
  await sharePage("Report", locale);
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width, height });
});

test("embedFonts inlines the font files in the head as data URLs", async () => {
  const localUri = createCacheFile("font.ttf", "glyphs").uri;
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync: async () => ({ localUri }) });
  const html = await phonePrinter.embedFonts("<head></head><body>Ava</body>");
  expect(html).toContain(`url("data:font/ttf;base64,${btoa("glyphs")}"); }</style></head><body>Ava</body>`);
});
