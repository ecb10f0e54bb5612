import { parseArgs } from "node:util";
import { z } from "zod";

import { LANGUAGES } from "../../src/types/preferences";
import { PHONE_VIEWPORT } from "../harness/openPreview";

const USAGE =
  "Usage: npm run screenshots -- [NAME_FILTER...] [--theme dark|light] [--viewport 320x568] [--language fr] [--output-directory DIR] [--url URL]";

const viewportSchema = z
  .string()
  .regex(/^\d+x\d+$/, "Expected WIDTHxHEIGHT")
  .transform((text) => {
    const [width, height] = text.split("x");
    return { width: Number(width), height: Number(height) };
  });

const optionsSchema = z.object({
  theme: z.enum(["dark", "light"]).optional(),
  viewport: viewportSchema.default(PHONE_VIEWPORT),
  language: z.enum(LANGUAGES).default("en"),
  "output-directory": z.string().default("screenshots"),
  url: z.url({ hostname: /^(localhost|127\.0\.0\.1)$/ }).optional(),
});

export function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map((name) => [
        name,
        { type: "string" } as const,
      ]),
    ),
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) {
    throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  }
  const { theme, "output-directory": outputDirectory, ...options } = data;
  return {
    ...options,
    outputDirectory,
    themes: theme ? [theme] : (["dark", "light"] as const),
    nameFilters: positionals,
  };
}
