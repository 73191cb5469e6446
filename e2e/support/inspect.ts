import { join } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

const CONTROLS = "button, input, textarea, a, [role=tab], [role=checkbox], [role=radio], [role=switch], [role=slider]";

function smallControls(page) {
  return page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter(
        (control) => control.checkVisibility({ visibilityProperty: true }) && !control.closest("[aria-hidden=true]"),
      )
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`),
  );
}

async function seriousViolations(axe) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)} ${node.any[0]?.message ?? ""}`));
}

/** Holds the screen to the accessibility floor in both themes. With SCREENSHOTS set to a folder, it saves pictures too. */
export async function inspect(page, name) {
  const folder = process.env.SCREENSHOTS;
  // Sheets and toasts finish sliding.
  await page.waitForTimeout(400);
  expect.soft(await smallControls(page), `controls under 44 points on ${name}`).toEqual([]);
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("html")).toContainClass(colorScheme);
    const axe =
      colorScheme === "dark" ? new AxeBuilder({ page }).withRules("color-contrast") : new AxeBuilder({ page });
    expect.soft(await seriousViolations(axe), `axe on ${name}, ${colorScheme}`).toEqual([]);
    if (folder) await page.screenshot({ path: join(folder, `${name}.${colorScheme}.png`) });
  }
}
