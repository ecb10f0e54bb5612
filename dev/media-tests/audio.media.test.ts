import { describe, expect, it } from "vitest";
import { generateVideo, TONE_SOURCE } from "./support/generateVideo";
import { findSoundStartSec } from "./support/inspectVideo";
import { compressVideo } from "./support/launchMediaApp";

const STEREO_NOISE_SOURCE =
  "aevalsrc='random(0)-0.5|random(1)*sin(9000*t)/2':s=48000";

async function compressAudio(audioSources, settings, options) {
  return compressVideo(
    await generateVideo({ audioSources, ...options }),
    settings,
  );
}

describe("the source's audio", () => {
  it("gives no track when there is none", async () => {
    expect((await compressAudio([])).audioTracks).toEqual([]);
  });

  it("stays mono as AAC-LC", async () => {
    const { audioTracks } = await compressAudio([TONE_SOURCE]);

    expect(audioTracks).toMatchObject([
      { codec_name: "aac", profile: "LC", channels: 1 },
    ]);
  });

  it("is downmixed from 5.1 with its center channel", async () => {
    const output = await compressAudio([
      `${TONE_SOURCE},volume=4,pan=5.1|FC=c0`,
    ]);

    expect(output.audioTracks).toMatchObject([{ channels: 2 }]);
    expect(await findSoundStartSec(output.path)).toBeCloseTo(0, 1);
  });

  it("is converted from PCM", async () => {
    const { audioTracks } = await compressAudio(
      [TONE_SOURCE],
      {},
      { name: "clip.mov", outputArguments: ["-c:a", "pcm_s16le"] },
    );

    expect(audioTracks).toMatchObject([{ codec_name: "aac" }]);
  });

  it("comes from the stereo track when a 4-channel track precedes it", async () => {
    const output = await compressAudio([
      "anullsrc=channel_layout=4.0",
      STEREO_NOISE_SOURCE,
    ]);

    expect(output.audioTracks).toMatchObject([{ channels: 2 }]);
    expect(await findSoundStartSec(output.path)).toBeCloseTo(0, 1);
  });

  it.for([
    [8000, 22_050],
    [44_100, 44_100],
    [96_000, 48_000],
  ])("at %i Hz is encoded at %i Hz", async ([sourceHz, expectedHz]) => {
    const { audioTracks } = await compressAudio([
      `sine=440:sample_rate=${sourceHz}`,
    ]);

    expect(audioTracks).toMatchObject([{ sample_rate: expectedHz }]);
  });
});

describe("audio settings", () => {
  it("remove the track", async () => {
    const { audioTracks } = await compressAudio([TONE_SOURCE], {
      removeAudio: true,
    });

    expect(audioTracks).toEqual([]);
  });

  it.for([64, 192])("set a bitrate of %i kbps", async (audioKbps) => {
    const { audioTracks } = await compressAudio(
      [STEREO_NOISE_SOURCE],
      { audioKbps },
      { durationSec: 2 },
    );

    expect(
      Math.abs(audioTracks[0].bit_rate / 1000 / audioKbps - 1),
    ).toBeLessThan(0.1);
  });

  it.for([22_050, 44_100])(
    "set a sample rate of %i Hz and keep the duration",
    async (sampleRateHz) => {
      const { audioTracks } = await compressAudio([TONE_SOURCE], {
        sampleRateHz,
      });

      expect(audioTracks).toMatchObject([
        { sample_rate: sampleRateHz, duration: expect.closeTo(1, 1) },
      ]);
    },
  );
});
