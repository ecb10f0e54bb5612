import { expect, test } from "vitest";

import { launchPreview } from "../harness/launchPreview";

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

test("launches the app in the phone frame without console problems", async () => {
  const { page, translate, consoleProblems } = await launchPreview({
    viewport: DESKTOP_VIEWPORT,
  });

  await page
    .frameLocator("iframe")
    .getByRole("heading", { name: translate("common.appName") })
    .waitFor();

  expect(consoleProblems).toEqual([]);
});

test("keeps Pro from the dev panel after a reload", async () => {
  const { page } = await launchPreview({ viewport: DESKTOP_VIEWPORT });
  const proCheckbox = page.getByRole("checkbox", { name: "Pro" });
  await proCheckbox.click();

  await page.reload();
  await page.frameLocator("iframe").getByRole("heading").first().waitFor();

  expect(await proCheckbox.isChecked()).toBe(true);
});
