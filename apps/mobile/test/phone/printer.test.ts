import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { phonePrinter } from "../../services/device/phonePrinter";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function cached(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

async function share(title, locale = "en-GB") {
  jest.spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions").mockReturnValue({ locale });
  printToFileAsync.mockImplementation(async ({ html }) => ({ uri: cached("printed.pdf", `PDF of ${html}`).uri }));
  await phonePrinter.send({ title, html: "the page" });
  return new File(shareAsync.mock.lastCall[0]);
}

test("a page is shared as a PDF named for it, and only the latest stays on the phone", async () => {
  const first = await share("Report for Zoë ../O'Neil #1, Spring 2026/27");
  expect(decodeURIComponent(first.uri)).toMatch(/\/reports\/Report for Zoë O Neil 1 Spring 2026 27\.pdf$/);
  expect(await first.text()).toBe("PDF of the page");
  expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  const second = await share("Report for Groms");
  expect([first.exists, second.exists]).toEqual([false, true]);
});

test.each([
  ["en-GB", 595, 842],
  ["de-DE-u-ca-gregory", 595, 842],
  ["en-US", 612, 792],
  ["fr-CA", 612, 792],
])("a phone set to %s gets paper of %i by %i points", async (locale, width, height) => {
  await share("Report", locale);
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width, height });
});

test("the typeface travels inside the page", async () => {
  const localUri = cached("font.ttf", "glyphs").uri;
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync: async () => ({ localUri }) });
  const html = await phonePrinter.typeset("<head></head><body>Ava</body>");
  expect(html.split(`url("data:font/ttf;base64,${btoa("glyphs")}")`)).toHaveLength(3);
  expect(html).toMatch(/<\/style><\/head><body>Ava<\/body>$/);
});
