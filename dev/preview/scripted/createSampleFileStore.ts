import {
  getThumbnailPath,
  getVideoIdFromPath,
} from "../../../src/domain/videoPaths";
import type { FrameSize } from "../../../src/types/media";
import {
  createFakeFileStore,
  type FakeFileStore,
} from "../../fakes/fakeFileStore";
import { SAMPLE_VIDEOS } from "../../samples/sampleVideos";
import { getSampleUrl, UNPLAYABLE_URL } from "../mediaUrls";

const isPortrait = ({ width, height }: FrameSize) => height > width;

/**
 * The fake file store, with URIs that a browser can load: the URL of a sample
 * in the video's orientation, with the fake URI as its fragment.
 */
export function createSampleFileStore(): FakeFileStore {
  const fileStore = createFakeFileStore();
  const { getUri, importFile, readFile } = fileStore;
  const sampleQueue = [...SAMPLE_VIDEOS];
  const samplesByVideoId = new Map<string, (typeof SAMPLE_VIDEOS)[number]>();

  /** Takes the least recently used sample, so that neighboring rows differ. */
  function assignSample(videoId: string, frameSize: FrameSize) {
    const index = sampleQueue.findIndex(
      ({ metadata }) => isPortrait(metadata) === isPortrait(frameSize),
    );
    for (const sample of sampleQueue.splice(index, 1)) {
      samplesByVideoId.set(videoId, sample);
      sampleQueue.push(sample);
    }
  }

  function getMediaUrl(path: string): string {
    const videoId = getVideoIdFromPath(path);
    const sample = samplesByVideoId.get(videoId);
    if (!sample || !fileStore.findFile(path)) {
      return UNPLAYABLE_URL;
    }
    const isThumbnail = path === getThumbnailPath(videoId);
    return getSampleUrl(
      isThumbnail ? sample.thumbnailFileName : sample.fileName,
    );
  }

  return Object.assign(fileStore, {
    getUri: (path) => `${getMediaUrl(path)}#${getUri(path)}`,
    readFile: (uri) => readFile(uri.slice(uri.indexOf("#") + 1)),
    async importFile(uri, path) {
      const { metadata } = readFile(uri);
      if (metadata) {
        assignSample(getVideoIdFromPath(path), metadata);
      }
      await importFile(uri, path);
    },
  } satisfies Partial<FakeFileStore>);
}
