import { readFile } from "node:fs/promises";
import { describe, expect, it } from "vitest";
import { generateVideo } from "./support/generateVideo";
import { compressVideo } from "./support/launchMediaApp";

const LOCATION = "+48.8584+002.2945/";

function generateTaggedVideo(name, tags, extraArguments = []) {
  return generateVideo({
    name,
    durationSec: 0.2,
    outputArguments: [
      ...tags.flatMap((tag) => ["-metadata", tag]),
      ...extraArguments,
    ],
  });
}

const QUICKTIME_KEY_ARGUMENTS = ["-movflags", "use_metadata_tags"];

describe("the capture date", () => {
  it("is kept", async () => {
    const sourcePath = await generateTaggedVideo("clip.mp4", [
      "creation_time=2021-07-04T18:30:00Z",
    ]);

    const { tags } = await compressVideo(sourcePath);

    expect(tags.creation_time).toBe("2021-07-04T18:30:00.000000Z");
  });

  it("comes from the QuickTime creation date when an export reset creation_time", async () => {
    const sourcePath = await generateTaggedVideo(
      "clip.mov",
      [
        "creation_time=2024-01-01T00:00:00Z",
        "com.apple.quicktime.creationdate=2021-07-04T20:30:00+0200",
      ],
      QUICKTIME_KEY_ARGUMENTS,
    );

    const { tags } = await compressVideo(sourcePath);

    expect(tags.creation_time).toBe("2021-07-04T18:30:00.000000Z");
  });

  it("is not invented", async () => {
    const { tags } = await compressVideo(
      await generateTaggedVideo("clip.mp4", []),
    );

    expect(tags).not.toHaveProperty("creation_time");
  });
});

describe.for([
  ["a 3GPP loci box", "clip.mp4", "location", []],
  ["an Android-style ©xyz box", "clip.mov", "location", []],
  [
    "an iPhone's QuickTime key",
    "clip.mov",
    "com.apple.quicktime.location.ISO6709",
    QUICKTIME_KEY_ARGUMENTS,
  ],
  ["a Matroska tag", "clip.mkv", "LOCATION", []],
])("a location in %s", ([, name, key, extraArguments]) => {
  const generateLocatedVideo = () =>
    generateTaggedVideo(name, [`${key}=${LOCATION}`], extraArguments);

  it("is removed by default", async () => {
    const { item, path } = await compressVideo(await generateLocatedVideo());

    expect(item.metadata.hasLocation).toBe(true);
    expect(await readFile(path, "latin1")).not.toMatch(
      /loci|©xyz|ISO6709|48\.858/,
    );
  });

  it("is kept with keepLocation", async () => {
    const { tags } = await compressVideo(await generateLocatedVideo(), {
      keepLocation: true,
    });

    expect(tags.location).toBe(LOCATION);
  });
});

describe("the container", () => {
  it("has its index before the media data", async () => {
    const { path } = await compressVideo(await generateVideo());

    const bytes = await readFile(path);
    expect(bytes.indexOf("moov")).toBeLessThan(bytes.indexOf("mdat"));
  });

  it.for([
    ["h264", "avc1"],
    ["hevc", "hvc1"],
  ])("tags %s as %s", async ([codec, expectedTag]) => {
    const { video } = await compressVideo(await generateVideo(), { codec });

    expect(video).toMatchObject({
      codec_name: codec,
      codec_tag_string: expectedTag,
    });
  });
});
