import type { FrameSize } from "../../src/types/media";
import {
  createClouds,
  createPines,
  createRidge,
  createSky,
  createSun,
  createWave,
  drawSnowfall,
  drawStars,
  type SceneLayer,
} from "./sceneLayers";

function createMountains(farColor: string, nearColor: string): SceneLayer[] {
  return [
    createRidge({
      color: farColor,
      baseY: 66,
      peakHeight: 24,
      spacing: 19,
      speed: 0.8,
    }),
    createRidge({
      color: nearColor,
      baseY: 78,
      peakHeight: 30,
      spacing: 27,
      speed: 2,
    }),
  ];
}

function createHill(color: string, baseY: number): SceneLayer {
  return createWave({ color, baseY, amplitude: 3, wavelength: 130, speed: 4 });
}

function createWater(color: string, baseY: number, speed: number): SceneLayer {
  return createWave({ color, baseY, amplitude: 0.9, wavelength: 30, speed });
}

/** Layers from back to front. */
export const SCENES = {
  sunset: [
    createSky(["#6d3be0", "#d9679f", "#ffb067"]),
    createSun("#ffe9a3", 14, 38),
    createClouds(0.22),
    ...createMountains("#6a3b96", "#2f1b69"),
    createHill("#170d3a", 85),
  ],
  trail: [
    createSky(["#4db8ff", "#d8f2ff"]),
    createSun("#ffffff", 16, 27),
    createClouds(0.8),
    ...createMountains("#7cc4ad", "#2f9270"),
    createHill("#1b6b50", 84),
    createPines("#0f4a39", 96),
  ],
  beach: [
    createSky(["#22b3c9", "#9fdcc6", "#ffeab0"]),
    createSun("#fff8d6", -8, 34),
    createClouds(0.55),
    createRidge({
      color: "#2a8fa6",
      baseY: 58,
      peakHeight: 11,
      spacing: 14,
      speed: 0.5,
    }),
    createWater("#1287a8", 56, 3),
    createWater("#1fa9bf", 61, -5),
    createWater("#62d0d0", 66, 7),
    createWater("#f4fffb", 71, -6),
    createWater("#edcb87", 73, -4),
  ],
  night: [
    createSky(["#0f1a4d", "#54307f", "#e0609a"]),
    drawStars,
    createSun("#ffd9a8", 7, 36),
    ...createMountains("#3b2069", "#1d1247"),
    createHill("#0d0828", 86),
    createPines("#070418", 90),
  ],
  snow: [
    createSky(["#8f9fdc", "#eceaf9"]),
    createSun("#ffffff", -22, 26),
    ...createMountains("#a3afdb", "#5c6cab"),
    createPines("#36457f", 82),
    createHill("#eef1ff", 83),
    drawSnowfall,
  ],
};

export function renderSceneSvg(
  layers: SceneLayer[],
  frameSize: FrameSize,
  timeSec: number,
): string {
  const width = (100 * frameSize.width) / frameSize.height;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} 100"
      width="${frameSize.width}" height="${frameSize.height}">
    ${layers.map((drawLayer) => drawLayer({ width, timeSec })).join("")}
  </svg>`;
}
