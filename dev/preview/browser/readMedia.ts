import {
  ALL_FORMATS,
  BlobSource,
  CanvasSink,
  Input,
  type InputAudioTrack,
  type MetadataTags,
} from "mediabunny";

import { CodedError } from "../../../src/types/errors";
import type { HdrTransfer, VideoMetadata } from "../../../src/types/media";

const THUMBNAIL_WIDTH = 320;
const TRUNCATION_TOLERANCE_SEC = 0.3;
const LOCATION_TAG_PATTERN = /^(©xyz|loci|.*\.location\.ISO6709)$/;
const HDR_TRANSFERS: HdrTransfer[] = ["hlg", "pq"];

export async function withInput<Result>(
  blob: Blob,
  action: (input: Input) => Promise<Result>,
): Promise<Result> {
  const source = new BlobSource(blob);
  const input = new Input({ source, formats: ALL_FORMATS });
  return action(input).finally(() => input.dispose());
}

/** Entries keyed by udta box type. Apple's longer key has the same value as "©xyz". */
export function getLocationTags({ raw = {} }: MetadataTags) {
  return Object.entries(raw)
    .filter(([key]) => LOCATION_TAG_PATTERN.test(key))
    .map(([key, value]) => [key === "loci" ? key : "©xyz", value] as const);
}

async function getVideoTrack(input: Input) {
  const track = await input.getPrimaryVideoTrack();
  if (!track) {
    throw new Error("The file has no video track");
  }
  return track;
}

async function assertPacketsComplete(input: Input) {
  const endSec = await input.computeDuration();
  const headerDurationSec = (await input.getDurationFromMetadata()) ?? 0;
  if (endSec < headerDurationSec - TRUNCATION_TOLERANCE_SEC) {
    throw new Error(`Packets end at ${endSec} s of ${headerDurationSec} s`);
  }
}

async function readAudioMetadata(track: InputAudioTrack) {
  return {
    channelCount: await track.getNumberOfChannels(),
    sampleRateHz: await track.getSampleRate(),
    durationSec: await track.computeDuration(),
  };
}

async function readMetadata(input: Input, sizeBytes: number) {
  const track = await getVideoTrack(input);
  await assertPacketsComplete(input);
  const audioTrack = await input.getPrimaryAudioTrack();
  const audio = audioTrack && (await readAudioMetadata(audioTrack));
  const videoDurationSec = await track.computeDuration();
  const stats = await track.computePacketStats();
  const codec = (await track.getCodec()) ?? "unknown";
  const transfer = String((await track.getColorSpace()).transfer);
  const tags = await input.getMetadataTags();

  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    sizeBytes,
    durationSec: Math.max(videoDurationSec, audio?.durationSec ?? 0),
    videoDurationSec,
    fps: stats.averagePacketRate || null,
    videoCodec: codec === "avc" ? "h264" : codec,
    videoBitrateKbps: stats.averageBitrate / 1000 || null,
    hdrTransfer: HDR_TRANSFERS.find((name) => name === transfer) ?? null,
    audio,
    captureDate: (tags.date ?? tags.creationTime)?.toISOString() ?? null,
    hasLocation: getLocationTags(tags).length > 0,
  };
}

export function probeBlob(blob: Blob): Promise<VideoMetadata> {
  return withInput(blob, (input) => readMetadata(input, blob.size)).catch(
    (cause) => {
      throw new CodedError("unreadable_file", `Cannot probe: ${cause}`, {
        cause,
      });
    },
  );
}

/** Resolves with a JPEG, or with null when this browser cannot decode the video. */
export function captureFrame(blob: Blob, timeSec: number) {
  return withInput(blob, async (input) => {
    const track = await getVideoTrack(input);
    if (!(await track.canDecode())) {
      return null;
    }
    const sink = new CanvasSink(track, { width: THUMBNAIL_WIDTH });
    const frame = await sink.getCanvas(timeSec);
    if (!frame) {
      return null;
    }
    const canvas = new OffscreenCanvas(frame.canvas.width, frame.canvas.height);
    canvas.getContext("2d")?.drawImage(frame.canvas, 0, 0);
    return canvas.convertToBlob({ type: "image/jpeg" });
  });
}
