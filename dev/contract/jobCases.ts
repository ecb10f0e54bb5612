import { SAMPLES } from "../samples/sampleVideos";
import { assertCondition, assertMetadata, assertRejection } from "./assertions";
import type { ContractCase } from "./contractContext";

export const JOB_CASES: ContractCase[] = [
  {
    title: "Reports rising progress between 0 and 1",
    async run({ createRequest, transcode }) {
      const fractions: number[] = [];
      await transcode(await createRequest(SAMPLES.sunset), (fraction) =>
        fractions.push(fraction),
      );

      const isRising = fractions.every(
        (fraction, index) =>
          fraction >= (fractions[index - 1] ?? 0) && fraction <= 1,
      );
      assertCondition(
        isRising && fractions.some((fraction) => fraction > 0),
        `fractions are [${fractions.join(", ")}]`,
      );
    },
  },
  {
    title: "Cancels a job that has just been requested",
    async run({ transcoder, createRequest, transcode }) {
      const request = await createRequest(SAMPLES.sunset);
      const job = transcode(request);
      transcoder.cancelTranscode(request.jobId);
      await assertRejection(job, "cancelled");
    },
  },
  {
    title: "Cancels a job that is encoding",
    async run({ transcoder, createRequest, transcode }) {
      const request = await createRequest(SAMPLES.sunset);
      const job = transcode(request, () =>
        transcoder.cancelTranscode(request.jobId),
      );
      await assertRejection(job, "cancelled");
    },
  },
  {
    title: "Cancels one job and completes the other",
    async run({ transcoder, createRequest, transcode }) {
      const cancelledRequest = await createRequest(SAMPLES.sunset);
      const keptRequest = await createRequest(SAMPLES.trail);
      const cancelledJob = transcode(cancelledRequest, () =>
        transcoder.cancelTranscode(cancelledRequest.jobId),
      );
      const [output] = await Promise.all([
        transcode(keptRequest),
        assertRejection(cancelledJob, "cancelled"),
      ]);
      assertMetadata(output, { durationSec: 3 });
    },
  },
  {
    title: "Keeps the output when a cancel comes too late",
    async run({ transcoder, createRequest, transcode }) {
      const request = await createRequest(SAMPLES.surround);
      await transcode(request);
      transcoder.cancelTranscode(request.jobId);
      assertMetadata(await transcoder.probeVideo(request.outputUri), {
        durationSec: 1,
      });
    },
  },
  {
    title: "Runs four jobs at once",
    async run({ createRequest, transcode }) {
      const samples = [
        SAMPLES.trail,
        SAMPLES.beach,
        SAMPLES.night,
        SAMPLES.snow,
      ];
      const requests = await Promise.all(
        samples.map((sample) => createRequest(sample)),
      );
      // Every job settles before a failure is reported and the case's files are deleted.
      const jobs = requests.map(async (request) => {
        const { width, height, durationSec } = request.plan;
        assertMetadata(await transcode(request), {
          width,
          height,
          durationSec,
        });
      });
      await Promise.allSettled(jobs);
      await Promise.all(jobs);
    },
  },
  {
    title: "Rejects a job whose source is missing",
    async run({ createRequest, transcode }) {
      const request = await createRequest(SAMPLES.surround);
      const sourceUri = request.sourceUri.replace(/\.mp4$/, "-missing.mp4");
      await assertRejection(
        transcode({ ...request, sourceUri }),
        "source_missing",
      );
    },
  },
];
