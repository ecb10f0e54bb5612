import { readFile } from "node:fs/promises";
import { z } from "zod";

import appConfig from "../../../app.json";
import type { Scenario } from "../createScenarioContext";

const splashOptionsSchema = z.object({
  image: z.string(),
  imageWidth: z.number(),
  backgroundColor: z.string(),
  dark: z.object({ backgroundColor: z.string() }),
});

export const app: Record<string, Scenario> = {
  /** The system draws the splash screen, so this page reproduces it from app.json. */
  async splash({ page }) {
    const plugin = appConfig.expo.plugins.find(
      ([name]) => name === "expo-splash-screen",
    );
    const { image, imageWidth, backgroundColor, dark } =
      splashOptionsSchema.parse(plugin?.[1]);
    const imageData = await readFile(image, "base64");
    await page.goto("about:blank");
    await page.setContent(`
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${backgroundColor} }
        @media (prefers-color-scheme: dark) { body { background: ${dark.backgroundColor} } }
      </style>
      <img width="${imageWidth}" src="data:image/png;base64,${imageData}">`);
  },

  /** A failed launch and a failed render show the same screen. */
  async unexpectedError({ launch }) {
    await launch({
      beforeLaunch: (app) => {
        app.services.storage.isRejectingReads = true;
      },
    });
  },
};
