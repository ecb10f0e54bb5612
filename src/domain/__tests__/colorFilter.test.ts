import { describe, expect, it } from "vitest";

import { createSettings } from "../../../dev/fixtures";
import type { CompressionSettings } from "../../types/settings";
import { getColorFilterValues } from "../colorFilter";
import { createColorMatrix } from "../colorMatrix";

/** The red channel that the filter gives for a gray pixel. */
function filterGray(
  color: Partial<CompressionSettings>,
  colorSpace: "gamma" | "linear",
  gray: number,
) {
  const matrix = createColorMatrix(createSettings(color));
  const values = matrix ? getColorFilterValues(matrix, colorSpace) : [];
  const [red = NaN, green = NaN, blue = NaN, , offset = NaN] = values;
  const gamma = colorSpace === "linear" ? 2.2 : 1;
  return ((red + green + blue) * gray ** gamma + offset) ** (1 / gamma);
}

describe("getColorFilterValues", () => {
  it("uses the plan's matrix unchanged on gamma-encoded values", () => {
    const values = getColorFilterValues(
      [
        [1, 2, 3, 4],
        [5, 6, 7, 8],
        [9, 10, 11, 12],
      ],
      "gamma",
    );
    expect(values.join(" ")).toBe("1 2 3 0 4 5 6 7 0 8 9 10 11 0 12 0 0 0 1 0");
  });

  it.each([
    { brightness: -0.2 },
    { brightness: 0.2 },
    { contrast: 1.5 },
    { contrast: 0 },
    { saturation: 0 },
  ])("keeps a midtone within 0.05 in linear light for %j", (color) => {
    expect(filterGray(color, "linear", 0.5)).toBeCloseTo(
      filterGray(color, "gamma", 0.5),
      1,
    );
  });
});
