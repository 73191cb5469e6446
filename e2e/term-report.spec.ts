import { button, heading, openTab } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";
import { pickOption, seedCurrentTerm } from "./support/program";

const getPreview = (page) => page.getByRole("main").frameLocator("iframe");

async function openParentReport(phone, world) {
  await seedCurrentTerm(world);
  const page = await phone(world.parent);
  await openTab(page, "Progress");
  await button(page, "Term report").click();
  return page;
}

/** Clicks the print button, and returns the state of the printed frame at its `beforeprint` event. */
async function capturePrintedPage(page) {
  await page.evaluate(() => {
    window.printedPage = new Promise((resolve) => {
      const watchFrame = ({ target: { contentWindow: frame } }) =>
        frame?.addEventListener("beforeprint", () => {
          const fonts = [...frame.document.fonts].map((font) => `${font.family} ${font.status}`);
          resolve({ fonts, html: `<!doctype html>${frame.document.documentElement.outerHTML}` });
        });
      document.addEventListener("load", watchFrame, true);
    });
  });
  await button(page, "Print or save as PDF").click();
  return page.evaluate(() => window.printedPage);
}

test("one tap on a parent's Progress tab opens the current term's report", async ({ phone, world }) => {
  const page = await openParentReport(phone, world);
  await expect(getPreview(page).getByRole("row", { name: "Bunny hop" })).toContainText(
    /Mastered.*30% 3 of 10.*80% 8 of 10.*\+50 pts/s,
  );
  await inspect(page, "term-report");
});

test("HTML in an athlete's name renders as text", async ({ phone, world }) => {
  const displayName = "Ava <i>Stone</i>";
  await world.admin.call("updateMember", { params: world.athlete, body: { displayName } });
  const page = await openParentReport(phone, world);
  await expect(getPreview(page).getByRole("heading", { level: 1 })).toHaveText(displayName);
});

test("the print dialog opens after the app's fonts have loaded", async ({ phone, world }) => {
  const { fonts } = await capturePrintedPage(await openParentReport(phone, world));
  expect(fonts).toEqual(["Outfit loaded", "Outfit loaded"]);
});

test("a period selected offline loads on reconnection", async ({ phone, world }) => {
  const page = await openParentReport(phone, world);
  await expect(getPreview(page).getByText("Summer term")).toBeVisible();
  await page.context().setOffline(true);
  await pickOption(page, /^Period/, /^Last 30 days/);
  await expect(heading(page, "Can't connect")).toBeVisible();
  await inspect(page, "term-report-offline");
  await page.context().setOffline(false);
  await expect(getPreview(page).getByRole("row", { name: "Bunny hop" })).toContainText(/80% 8 of 10\s+Not enough/);
});

test("a group's report prints one page per athlete on A4 and Letter", async ({ backend, browser, phone, world }) => {
  for (const id of [world.athlete.id, world.otherAthleteId])
    await world.admin.call("updateMember", { params: { id }, body: { groups: ["Groms"] } });
  await seedCurrentTerm(world);
  const page = await phone(world.admin);
  await openTab(page, "Academy");
  await button(page, /^Term reports/).click();
  await pickOption(page, /^Report for/, /^Groms/);
  await expect(getPreview(page).getByRole("heading", { level: 1 })).toHaveText(["Ava Stone", "Ben Rivers"]);
  const { html } = await capturePrintedPage(page);

  const printPage = await browser.newPage({ baseURL: backend.url });
  // The font URLs are relative to the API's origin.
  await printPage.goto("/health");
  await printPage.setContent(html);
  for (const format of ["A4", "Letter"]) {
    const pdf = await printPage.pdf({ format });
    expect(String(pdf).match(/\/Type \/Page\b/g), format).toHaveLength(2);
  }
  await printPage.close();
});
