import { describe, expect, it } from "vitest";
import { generateVideo, TONE_SOURCE } from "./support/generateVideo";
import { findSoundStartSec, readClockTimesSec } from "./support/inspectVideo";
import { compressVideo, launchMediaApp } from "./support/launchMediaApp";

/** Silent until 1.5 s. */
const LATE_TONE_SOURCE = "aevalsrc='gte(t,1.5)*sin(2*PI*440*t)/4':s=48000";

function getShortestFrameSec({ frameTimesSec }) {
  return Math.min(
    ...frameTimesSec
      .slice(1)
      .map((timeSec, index) => timeSec - frameTimesSec[index]),
  );
}

/** The largest distance between a frame's timestamp and the source time that it shows. */
async function measureDriftSec({ path, frameTimesSec }, trimStartSec = 0) {
  const clockTimesSec = await readClockTimesSec(path);
  return Math.max(
    ...clockTimesSec.map((clockSec, index) =>
      Math.abs(clockSec - trimStartSec - frameTimesSec[index]),
    ),
  );
}

/** One second of motion, then a last frame that stays on screen until 6 s. */
function generateScreenRecording() {
  return generateVideo({
    outputArguments: [
      "-enc_time_base",
      "1:90000",
      "-bsf:v",
      "setts=duration='if(eq(N,29),6/TB-PTS,DURATION)'",
    ],
  });
}

describe("frame rate", () => {
  it.for([24, 25, 30, 60])("caps 120 fps at exactly %i", async (fps) => {
    const output = await compressVideo(await generateVideo({ fps: 120 }), {
      fps,
    });

    expect(output.frameTimesSec).toHaveLength(fps);
    expect(output.video.avg_frame_rate).toBe(`${fps}/1`);
  });

  it("keeps every frame at Original", async () => {
    const output = await compressVideo(await generateVideo({ fps: 120 }), {
      fps: null,
    });

    expect(output.frameTimesSec).toHaveLength(120);
  });

  it("adds no frame to a source below the cap", async () => {
    const output = await compressVideo(await generateVideo({ fps: 15 }), {
      fps: 60,
    });

    expect(output.frameTimesSec).toHaveLength(15);
  });

  describe("of a variable-rate source", () => {
    const generateVariableRateVideo = () =>
      generateVideo({
        fps: 120,
        durationSec: 3,
        // 120 fps, except for 10 fps in the middle second.
        filters: ["select='not(between(t,1,2)*mod(n,12))'"],
        audioSources: [LATE_TONE_SOURCE],
      });

    it("drops frames where it is above the cap and adds none where it is below", async () => {
      const output = await compressVideo(await generateVariableRateVideo());

      expect(output.frameTimesSec).toHaveLength(30 + 10 + 30);
      expect(getShortestFrameSec(output)).toBeCloseTo(1 / 30, 3);
    });

    it("keeps the duration, and the audio in sync", async () => {
      const output = await compressVideo(await generateVariableRateVideo());

      expect(output.video.duration).toBeCloseTo(3, 1);
      expect(await measureDriftSec(output)).toBeLessThan(0.15);
      expect(await findSoundStartSec(output.path)).toBeCloseTo(1.5, 1);
    });
  });
});

describe("track durations", () => {
  it.for([
    ["longer", 1, 3],
    ["shorter", 3, 1],
  ])(
    "keeps audio that is %s than the video",
    async ([, durationSec, audioDurationSec]) => {
      const sourcePath = await generateVideo({
        durationSec,
        audioDurationSec,
        audioSources: [TONE_SOURCE],
      });

      const output = await compressVideo(sourcePath);

      expect(output.video.duration).toBeCloseTo(durationSec, 1);
      expect(output.audioTracks[0].duration).toBeCloseTo(audioDurationSec, 1);
    },
  );

  it.for(["h264", "hevc"])(
    "holds a screen recording's last frame in %s",
    async (codec) => {
      const output = await compressVideo(await generateScreenRecording(), {
        codec,
      });

      expect(output.durationSec).toBeCloseTo(6, 1);
      expect(output.frameTimesSec).toHaveLength(30);
    },
  );

  it("keeps the duration of a source with reordered frames and a long gap at its end", async () => {
    const sourcePath = await generateVideo({
      durationSec: 5,
      filters: ["select='lt(t,1)+eq(n,149)'"],
      outputArguments: ["-preset", "veryfast"],
    });

    const output = await compressVideo(sourcePath);

    expect(output.video.duration).toBeCloseTo(5, 1);
  });

  describe("of a video track that starts late", () => {
    const generateLateVideo = () =>
      generateVideo({
        durationSec: 3,
        filters: ["trim=start=1"],
        audioSources: [LATE_TONE_SOURCE],
      });

    it("stay in sync", async () => {
      const output = await compressVideo(await generateLateVideo());

      expect(await measureDriftSec(output)).toBeLessThan(0.15);
      expect(await findSoundStartSec(output.path)).toBeCloseTo(1.5, 1);
    });

    it("stay the same without the audio", async () => {
      const output = await compressVideo(await generateLateVideo(), {
        removeAudio: true,
      });

      expect(output.durationSec).toBeCloseTo(3, 1);
    });
  });
});

describe("trim", () => {
  it("keeps the audio in sync from a start between keyframes", async () => {
    const sourcePath = await generateVideo({
      durationSec: 3,
      audioSources: [LATE_TONE_SOURCE],
    });

    const output = await compressVideo(sourcePath, { trimStart: 0.71 });

    expect(await measureDriftSec(output, 0.71)).toBeLessThan(0.15);
    expect(await findSoundStartSec(output.path)).toBeCloseTo(0.79, 1);
  });

  it("clamps an end beyond the video", async () => {
    const output = await compressVideo(
      await generateVideo({ durationSec: 2 }),
      { trimStart: 0.5, trimEnd: 60 },
    );

    expect(output.durationSec).toBeCloseTo(1.5, 1);
  });

  it("keeps a range in which no new frame begins", async () => {
    const output = await compressVideo(await generateScreenRecording(), {
      trimStart: 2,
      trimEnd: 5,
    });

    expect(output.durationSec).toBeCloseTo(3, 1);
  });

  it("fails only the video that ends before the start", async () => {
    const app = await launchMediaApp();
    const paths = [
      await generateVideo(),
      await generateVideo({ durationSec: 3 }),
    ];

    const videos = await app.compressFiles(paths, { trimStart: 2 });

    expect(videos).toMatchObject([
      { errorCode: "outside_trim_range" },
      { state: "done" },
    ]);
  });
});

describe("other containers", () => {
  const WEBM_ARGUMENTS = ["-c:v", "libvpx", "-c:a", "libopus"];

  it.for([
    ["WebM", "clip.webm", WEBM_ARGUMENTS],
    ["WebM without a duration", "clip.webm", [...WEBM_ARGUMENTS, "-live", "1"]],
    ["Matroska", "clip.mkv", []],
    ["AVI", "clip.avi", ["-c:v", "mpeg4", "-c:a", "pcm_s16le"]],
    ["MPEG-TS", "clip.ts", []],
    [
      "fragmented MP4",
      "clip.mp4",
      ["-g", "15", "-movflags", "frag_keyframe+empty_moov"],
    ],
  ])("reads and trims %s", async ([, name, outputArguments]) => {
    const sourcePath = await generateVideo({
      name,
      durationSec: 2,
      audioSources: [TONE_SOURCE],
      outputArguments,
    });

    const output = await compressVideo(sourcePath, { trimStart: 0.5 });

    expect(output.item.metadata.videoBitrateKbps).toBeGreaterThan(0);
    expect(Math.abs(output.video.duration - 1.5)).toBeLessThan(0.1);
    expect(await measureDriftSec(output, 0.5)).toBeLessThan(0.15);
  });
});
