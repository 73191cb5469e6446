import { join } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

const CONTROLS = "button, input, textarea, a, [role=tab], [role=checkbox], [role=radio], [role=switch], [role=slider]";
const AXE_TIMEOUT_MS = 60_000;

function listSmallControls(page) {
  return page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter(
        (control) => control.checkVisibility({ visibilityProperty: true }) && !control.closest("[aria-hidden=true]"),
      )
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`),
  );
}

async function listSeriousViolations(axe) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)} ${node.any[0]?.message ?? ""}`));
}

/** Reloads each iframe without its sandbox, which blocks the script that axe injects. */
async function removeFrameSandboxes(page) {
  for (const iframe of await page.locator("iframe[sandbox]").elementHandles()) {
    await iframe.evaluate((frame) => {
      frame.removeAttribute("sandbox");
      frame.srcdoc += " ";
      return new Promise((resolve) => frame.addEventListener("load", resolve));
    });
  }
}

/** Checks control sizes, and runs axe in both themes. With SCREENSHOTS set to a directory, it also saves screenshots. */
export async function inspect(page, name) {
  const directory = process.env.SCREENSHOTS;
  // Waits for a sheet or toast to animate in. The checks poll, since a toast can start to fade during one.
  await page.waitForTimeout(400);
  await removeFrameSandboxes(page);
  await expect.poll(() => listSmallControls(page), `controls under 44 points on ${name}`).toEqual([]);
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("html")).toContainClass(colorScheme);
    const axe =
      colorScheme === "dark" ? new AxeBuilder({ page }).withRules("color-contrast") : new AxeBuilder({ page });
    await expect
      .poll(() => listSeriousViolations(axe), { message: `axe on ${name}, ${colorScheme}`, timeout: AXE_TIMEOUT_MS })
      .toEqual([]);
    if (directory) await page.screenshot({ path: join(directory, `${name}.${colorScheme}.png`) });
  }
}
