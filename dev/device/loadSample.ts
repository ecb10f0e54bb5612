import { Asset } from "expo-asset";

// Metro bundles only what a literal `require` names.
const SAMPLE_MODULES: Record<string, number> = {
  "beach.mp4": require("../public/samples/beach.mp4"),
  "hlg.mp4": require("../public/samples/hlg.mp4"),
  "night.mp4": require("../public/samples/night.mp4"),
  "snow.mp4": require("../public/samples/snow.mp4"),
  "sunset.jpg": require("../public/samples/sunset.jpg"),
  "sunset.mp4": require("../public/samples/sunset.mp4"),
  "surround.mp4": require("../public/samples/surround.mp4"),
  "trail.mp4": require("../public/samples/trail.mp4"),
  "truncated.mp4": require("../public/samples/truncated.mp4"),
};

export async function loadSample(fileName: string): Promise<string> {
  const moduleId = SAMPLE_MODULES[fileName];
  if (moduleId === undefined) {
    throw new Error(`SAMPLE_MODULES has no entry for ${fileName}`);
  }
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) {
    throw new Error(`${fileName} has no localUri after its download`);
  }
  return localUri;
}
