import { BYTES_PER_MB } from "../../domain/units";
import type { PickedVideo } from "../../types/files";
import type { AppServices } from "../../types/services";

export async function createFingerprint(
  { fileStore, computeSha256, logError }: AppServices,
  video: PickedVideo,
): Promise<string> {
  if (video.assetId !== null) {
    return video.assetId;
  }
  const header = new TextEncoder().encode(
    `${video.name}\n${video.sizeBytes}\n`,
  );
  // Some cloud providers allow copying a file but not opening it for random
  // access. Its name and size still identify it.
  const content = await fileStore
    .readFileStart(video.uri, BYTES_PER_MB)
    .catch((error) => {
      logError(error);
      return new Uint8Array();
    });
  const bytes = new Uint8Array(header.length + content.length);
  bytes.set(header);
  bytes.set(content, header.length);
  return computeSha256(bytes);
}
