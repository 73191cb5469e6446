import { button, chooseFromMenu, field, group, heading, sheet, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

const skillsOf = async (world) => (await world.coach.call("listSkills", {})).items;
const skillNames = async (world) => (await skillsOf(world)).map((skill) => skill.name);

test("skills are reordered by dragging, and from their menu", async ({ phone, world }) => {
  await world.admin.call("createSkill", { body: { levelId: world.level.id, name: "Track stand" } });
  const page = await phone(world.admin);
  await page.goto("/app/curriculum");
  await group(page, "Bunny hop").getByTestId("drag-handle").hover();
  const target = await group(page, "Track stand").boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + 20, target.y + target.height - 5, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => skillNames(world)).toEqual(["Manual", "Track stand", "Bunny hop"]);
  await chooseFromMenu(page, "Track stand", "Move up");
  await expect.poll(() => skillNames(world)).toEqual(["Track stand", "Manual", "Bunny hop"]);
  await expect(group(page, "Level 1")).toContainText(/Track stand.*Manual.*Bunny hop/);
  await inspect(page, "curriculum");

  await button(page, "Add level").click();
  await inspect(page, "name-sheet");
  await button(sheet(page, "New level"), "Save").click();
  await expect(heading(page, "Level 2")).toBeVisible();
});

test("deleting archives a skill with attempts, hides it from planning, and its name offers it back", async ({
  phone,
  world,
}) => {
  await world.log("1", { sessionId: (await world.plan()).id });
  const page = await phone(world.admin);
  await page.goto("/app/curriculum");
  await chooseFromMenu(page, "Bunny hop", "Delete");
  await button(page, "Archive").click();
  await expect.poll(() => skillsOf(world)).toMatchObject([{ archived: true }, { archived: false }]);

  await page.goto("/app/plan");
  await button(page, "Choose skills").click();
  await expect(sheet(page).getByRole("checkbox")).toHaveText([/Manual/]);

  await page.goto("/app/curriculum");
  await button(page, "Add skill to Level 1").click();
  await field(page, "Skill name").fill(" manual");
  await button(page, "Save skill").click();
  await expect(text(page, "Level 1 already has a skill with this name.")).toBeVisible();
  await inspect(page, "skill-form-error");
  await field(page, "Skill name").fill("BUNNY  HOP");
  await button(page, "Save skill").click();
  await button(sheet(page), "Restore").click();
  await expect.poll(() => skillsOf(world)).toMatchObject([{ id: world.skill.id, archived: false }, {}]);
});

test("others read the curriculum and can't change it", async ({ phone, world }) => {
  const page = await phone(world.parent);
  await page.goto("/app/curriculum");
  await expect(group(page, "Level 1")).toContainText("Mastered at 8 of 10");
  await expect(page.getByRole("button")).toHaveCount(1);
  await inspect(page, "curriculum-family");
});
