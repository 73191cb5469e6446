import { expect } from "@playwright/test";

export const button = (scope, name) => scope.getByRole("button", { name, exact: typeof name === "string" });
export const radio = (scope, name) => scope.getByRole("radio", { name });
export const group = (scope, name) => scope.getByRole("group", { name, exact: true });
export const field = (scope, name) => scope.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });
export const heading = (scope, name) => scope.getByRole("heading", { name });
export const sheet = (page, name?) => page.getByRole("dialog", { name });
export const openTab = (page, name) => page.getByRole("tab", { name }).click();

export async function submitSignIn(page, { email, password }) {
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(password);
  await button(page, "Sign in").click();
}

export async function signIn(page, person) {
  await submitSignIn(page, person);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible({ timeout: 60_000 });
}

/** Resolves once the app would open with no network. */
export const whenInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

/** Everything that the browser stores for the app, as JSON. */
export async function readStorage(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Reloads after the storage writes in progress, which IndexedDB commits before it starts a later read. */
export async function reloadAfterWrites(page) {
  await readStorage(page);
  await page.reload();
}

export async function chooseFromMenu(scope, title, item) {
  await button(scope, `Options for ${title}`).click();
  const menu = scope.page?.() ?? scope;
  await button(sheet(menu), item).click();
  await expect(menu.getByRole("dialog", { name: title, exact: true })).toBeHidden();
}

/** Taps marks such as "110" into an athlete's row of the logger. */
export async function tapMarks(page, athleteName, marks) {
  for (const mark of marks) await button(group(page, athleteName), mark === "1" ? "+Landed" : /^\+Attempt/).click();
}
