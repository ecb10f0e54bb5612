import type { Transcoder, TranscodeRequest } from "../../src/types/encoding";
import type { FileStore } from "../../src/types/files";
import type { EncoderCapabilities } from "../../src/types/media";
import type { CompressionSettings } from "../../src/types/settings";
import { createPlan } from "../fixtures";
import type { SampleVideo } from "../samples/sampleVideos";

export interface ContractEnvironment {
  transcoder: Transcoder;
  fileStore: FileStore;
  /** Resolves with a local URI for a file of dev/public/samples/. */
  loadSample(fileName: string): Promise<string>;
}

type ContractContext = ReturnType<typeof createContractContext>;

export interface ContractCase {
  title: string;
  /** The case is skipped on a transcoder without it. */
  requiredCapability?: keyof EncoderCapabilities;
  /** Rejects with the first difference from the contract. */
  run(context: ContractContext): Promise<void>;
}

/** What one case works with. All its files are in `directory`. */
export function createContractContext(
  { transcoder, fileStore, loadSample }: ContractEnvironment,
  directory: string,
) {
  const completedJobs: { startMs: number; endMs: number; mediaSec: number }[] =
    [];
  let fileCount = 0;

  const createPath = () => `${directory}/${++fileCount}.mp4`;

  /** The copy is named .mp4, whatever it holds. */
  async function importSample(fileName: string): Promise<string> {
    const path = createPath();
    await fileStore.importFile(await loadSample(fileName), path);
    return fileStore.getUri(path);
  }

  /** `settings` are changes to the default preset, with Pro. */
  async function createRequest(
    sample: SampleVideo,
    settings: Partial<CompressionSettings> = {},
  ): Promise<TranscodeRequest> {
    const sourceUri = await importSample(sample.fileName);
    const source = await transcoder.probeVideo(sourceUri);
    const plan = createPlan(
      settings,
      source,
      await transcoder.getCapabilities(),
    );
    const jobId = createPath();
    return {
      jobId,
      sourceUri,
      source,
      outputUri: fileStore.getUri(jobId),
      plan,
    };
  }

  /** Resolves with the output's metadata. */
  async function transcode(
    request: TranscodeRequest,
    onProgress: (fraction: number) => void = () => {},
  ) {
    const startMs = Date.now();
    await transcoder.transcodeVideo(request, onProgress);
    completedJobs.push({
      startMs,
      endMs: Date.now(),
      mediaSec: request.plan.durationSec,
    });
    return transcoder.probeVideo(request.outputUri);
  }

  /** Seconds of video encoded per second; null when no job completed. */
  function getSpeedRatio(): number | null {
    if (completedJobs.length === 0) return null;
    const startMs = Math.min(...completedJobs.map((job) => job.startMs));
    const endMs = Math.max(...completedJobs.map((job) => job.endMs));
    const mediaSec = completedJobs.reduce((sum, job) => sum + job.mediaSec, 0);
    return (mediaSec * 1000) / Math.max(1, endMs - startMs);
  }

  return { transcoder, importSample, createRequest, transcode, getSpeedRatio };
}
