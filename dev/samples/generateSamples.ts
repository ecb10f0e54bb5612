// Writes dev/public/samples/. It needs an ffmpeg built with librsvg, such as Debian's.
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runFfmpeg, toFileArgument } from "../ffmpeg/runFfmpeg";
import { getSamplePath } from "./getSamplePath";
import { SAMPLES, TRUNCATED_FILE_NAME, type SampleVideo } from "./sampleVideos";
import type { SceneLayer } from "./sceneLayers";
import { renderSceneSvg, SCENES } from "./scenes";
import { writeRotationMatrix } from "./writeRotationMatrix";

interface SampleRecipe {
  sample: SampleVideo;
  scene: SceneLayer[];
  bitrateKbps: number;
  isStoredRotated?: boolean;
}

// The bitrates keep the directory under 3 MB.
const RECIPES: SampleRecipe[] = [
  { sample: SAMPLES.sunset, scene: SCENES.sunset, bitrateKbps: 600 },
  { sample: SAMPLES.trail, scene: SCENES.trail, bitrateKbps: 1050 },
  {
    sample: SAMPLES.beach,
    scene: SCENES.beach,
    bitrateKbps: 1700,
    isStoredRotated: true,
  },
  { sample: SAMPLES.night, scene: SCENES.night, bitrateKbps: 1400 },
  { sample: SAMPLES.snow, scene: SCENES.snow, bitrateKbps: 950 },
  { sample: SAMPLES.hlg, scene: SCENES.sunset, bitrateKbps: 300 },
  { sample: SAMPLES.surround, scene: SCENES.trail, bitrateKbps: 300 },
];

const FRAME_FILE_PATTERN = "%d.svg";
const SAMPLE_LOCATION = "+46.5586+007.8353/";
const SDR_FILTER =
  "scale=out_color_matrix=bt709,format=yuv420p,setparams=color_primaries=bt709:color_trc=bt709:colorspace=bt709:range=tv";
const HLG_FILTER =
  "format=gbrp,zscale=tin=bt709:pin=bt709:t=arib-std-b67:p=bt2020:m=bt2020nc:r=tv:npl=203,format=yuv420p10le";
const CHORD_EXPRESSION =
  "0.04*(sin(2*PI*220*t)+sin(2*PI*277.18*t)+sin(2*PI*329.63*t))*(0.7+0.3*sin(2*t))+0.004*(random(0)-0.5)";

function buildAudioArguments({ metadata: { audio } }: SampleVideo): string[] {
  if (audio === null) return [];
  const channels = Array(audio.channelCount).fill(CHORD_EXPRESSION).join("|");
  const source = `aevalsrc='${channels}':s=${audio.sampleRateHz}:d=${audio.durationSec}`;
  return ["-f", "lavfi", "-i", source, "-c:a", "aac", "-b:a", "128k"];
}

function buildVideoArguments(recipe: SampleRecipe): string[] {
  const isHdr = recipe.sample.metadata.hdrTransfer !== null;
  const filters = [
    ...(recipe.isStoredRotated ? ["transpose=cclock"] : []),
    // Grain makes the flat scenes need their bitrate, as camera footage does.
    isHdr ? HLG_FILTER : `${SDR_FILTER},noise=c0s=3:c0f=t`,
  ];
  return [
    ...["-vf", filters.join(",")],
    ...(isHdr ? ["-c:v", "libx265", "-tag:v", "hvc1"] : ["-c:v", "libx264"]),
    ...["-b:v", `${recipe.bitrateKbps}k`, "-g", "30"],
  ];
}

function buildMetadataArguments({ metadata }: SampleVideo): string[] {
  return [
    ...(metadata.captureDate ? [`creation_time=${metadata.captureDate}`] : []),
    ...(metadata.hasLocation ? [`location=${SAMPLE_LOCATION}`] : []),
  ].flatMap((tag) => ["-metadata", tag]);
}

async function generateSample(recipe: SampleRecipe, frameDirectory: string) {
  const { sample, scene } = recipe;
  const fps = sample.metadata.fps ?? 30;
  for (let index = 0; index < sample.metadata.durationSec * fps; index++) {
    const svg = renderSceneSvg(scene, sample.metadata, index / fps);
    await writeFile(join(frameDirectory, `${index}.svg`), svg);
  }

  const framePattern = toFileArgument(join(frameDirectory, FRAME_FILE_PATTERN));
  const videoPath = getSamplePath(sample.fileName);
  for (const pass of ["1", "2"]) {
    await runFfmpeg([
      ...["-y", "-framerate", String(fps), "-i", framePattern],
      ...buildAudioArguments(sample),
      ...buildVideoArguments(recipe),
      ...buildMetadataArguments(sample),
      ...["-pass", pass, "-passlogfile", join(frameDirectory, "pass")],
      ...["-movflags", "+faststart", toFileArgument(videoPath)],
    ]);
  }
  if (recipe.isStoredRotated) await writeRotationMatrix(videoPath, 90);

  await runFfmpeg([
    ...["-y", "-i", framePattern, "-frames:v", "1", "-q:v", "3"],
    ...["-vf", "scale=480:480:force_original_aspect_ratio=decrease"],
    toFileArgument(getSamplePath(sample.thumbnailFileName)),
  ]);
}

async function generateSamples() {
  for (const recipe of RECIPES) {
    const frameDirectory = await mkdtemp(join(tmpdir(), "slimreel-frames-"));
    try {
      await generateSample(recipe, frameDirectory);
    } finally {
      await rm(frameDirectory, { recursive: true });
    }
  }
  const bytes = await readFile(getSamplePath(SAMPLES.hlg.fileName));
  await writeFile(
    getSamplePath(TRUNCATED_FILE_NAME),
    bytes.subarray(0, Math.floor(bytes.length * 0.7)),
  );
}

void generateSamples();
