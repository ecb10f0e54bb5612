import { pathToFileURL } from "node:url";
import { describe, expect, it } from "vitest";
import {
  CONTRACT_CASES,
  runContractCase,
} from "../contract/transcoderContract";
import { createFfmpegTranscoder } from "../ffmpeg/createFfmpegTranscoder";
import { createNodeFileStore } from "../node/createNodeFileStore";
import { getSamplePath } from "../samples/getSamplePath";
import { createTemporaryDirectory } from "./support/temporaryDirectory";

async function createEnvironment(transcoder = createFfmpegTranscoder()) {
  return {
    transcoder,
    fileStore: createNodeFileStore(await createTemporaryDirectory()),
    loadSample: async (fileName) => pathToFileURL(getSamplePath(fileName)).href,
  };
}

function findCase(title) {
  return CONTRACT_CASES.find((contractCase) => contractCase.title === title);
}

describe("the ffmpeg transcoder", () => {
  it.for(
    CONTRACT_CASES.map((contractCase) => [contractCase.title, contractCase]),
  )("%s", async ([, contractCase]) => {
    const result = await runContractCase(
      contractCase,
      await createEnvironment(),
    );

    expect(result).toMatchObject({ status: "passed", message: null });
  });
});

describe("runContractCase", () => {
  it("fails a transcoder that ignores a plan field, and names the field", async () => {
    const ffmpeg = createFfmpegTranscoder();
    const environment = await createEnvironment({
      ...ffmpeg,
      transcodeVideo: (request, onProgress) =>
        ffmpeg.transcodeVideo(
          { ...request, plan: { ...request.plan, hdrTransfer: null } },
          onProgress,
        ),
    });

    expect(
      await runContractCase(findCase("Keeps HLG in H.265"), environment),
    ).toMatchObject({
      status: "failed",
      message: 'metadata.hdrTransfer is null, expected "hlg"',
    });
  });

  it("skips a case that needs a missing capability", async () => {
    const environment = await createEnvironment({
      ...createFfmpegTranscoder(),
      getCapabilities: async () => ({
        canEncodeHevc: false,
        canEncodeHdr: false,
      }),
    });

    const result = await runContractCase(
      findCase("Encodes H.265"),
      environment,
    );

    expect(result.status).toBe("skipped");
  });

  it("leaves no file", async () => {
    const environment = await createEnvironment();

    await runContractCase(findCase("Downmixes 5.1 to stereo"), environment);

    expect(await environment.fileStore.listFiles()).toEqual([]);
  });
});
