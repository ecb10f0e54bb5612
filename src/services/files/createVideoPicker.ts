import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type ImagePickerResult,
} from "expo-image-picker";
import { CodedError, type PickerErrorCode } from "../../types/errors";
import type { PickedVideo, VideoPicker } from "../../types/files";
import { getNativeErrorCode, wrapNativeError } from "../nativeErrors";
import {
  deleteAppFile,
  ensureDirectory,
  getPickerDirectoryUri,
  listFileUris,
} from "./appDirectories";
import { isDiskFullError } from "./storageCapacity";

/** A picker's result, in which the size can be unknown. */
type SelectedVideo = Omit<PickedVideo, "sizeBytes"> & { sizeBytes?: number };

const PICKER_ERROR_CODES: Record<string, PickerErrorCode> = {
  ERR_USER_REJECTED_PERMISSIONS: "access_denied",
  // iOS, then Android: the library could not open the asset, as for an offline cloud video.
  ERR_FAILED_TO_READ_VIDEO: "download_failed",
  ERR_FAILED_TO_WRITE_FILE: "download_failed",
  download_failed: "download_failed",
};

/** A file, or a document of one of Android's on-device providers. */
const LOCAL_URI_PATTERN =
  /^(file:|content:\/\/com\.android\.(externalstorage|providers\.media|providers\.downloads)\.documents\/)/;

export function createVideoPicker(createId: () => string): VideoPicker {
  /**
   * A cloud provider can block while it downloads, or supply a pipe. On the
   * first, `File.open` freezes JavaScript; from the second, `File.copy` writes
   * an empty file. The legacy function streams both.
   */
  async function downloadVideo(video: SelectedVideo): Promise<PickedVideo> {
    const uri = getPickerDirectoryUri() + createId();
    ensureDirectory(getPickerDirectoryUri());
    try {
      await copyAsync({ from: video.uri, to: uri });
    } catch (error) {
      throw wrapNativeError("download_failed", error);
    }
    return { ...video, uri, sizeBytes: new File(uri).size };
  }

  async function collectVideos(
    selectVideos: () => Promise<SelectedVideo[]>,
  ): Promise<PickedVideo[]> {
    const earlierUris = new Set(listFileUris(getPickerDirectoryUri()));
    try {
      const videos: PickedVideo[] = [];
      for (const video of await selectVideos()) {
        videos.push(
          LOCAL_URI_PATTERN.test(video.uri)
            ? {
                ...video,
                sizeBytes: video.sizeBytes || new File(video.uri).size,
              }
            : await downloadVideo(video),
        );
      }
      return videos;
    } catch (error) {
      const code = await getPickerErrorCode(error);
      // One failed item rejects the whole selection and orphans the other copies.
      listFileUris(getPickerDirectoryUri())
        .filter((uri) => !earlierUris.has(uri))
        .forEach(deleteAppFile);
      throw wrapNativeError(code, error);
    }
  }

  return {
    pickVideos: (sourceKind) =>
      collectVideos(sourceKind === "photos" ? selectAssets : selectDocuments),
    getPendingVideos: () => collectVideos(getPendingAssets),
  };
}

async function selectAssets(): Promise<SelectedVideo[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ["videos"],
    allowsMultipleSelection: true,
    // Unlimited. The free limit applies after duplicates are skipped.
    selectionLimit: 0,
    orderedSelection: true,
    // Together these keep iOS from transcoding before the app gets the file.
    videoExportPreset: VideoExportPreset.Passthrough,
    preferredAssetRepresentationMode:
      UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return toSelectedAssets(result);
}

async function getPendingAssets(): Promise<SelectedVideo[]> {
  const result = await getPendingResultAsync();
  if (result === null) return [];
  if ("code" in result) throw new CodedError("picker_failed", result.message);
  return toSelectedAssets(result);
}

function toSelectedAssets({ assets }: ImagePickerResult): SelectedVideo[] {
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? Paths.basename(asset.uri),
    sizeBytes: asset.fileSize,
    sourceKind: "photos",
    assetId: asset.assetId ?? null,
  }));
}

async function selectDocuments(): Promise<SelectedVideo[]> {
  const { assets } = await getDocumentAsync({
    type: "video/*",
    multiple: true,
    // The library's copy runs on the main thread.
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.name,
    sizeBytes: asset.size,
    sourceKind: "files",
    assetId: null,
  }));
}

async function getPickerErrorCode(error: unknown): Promise<PickerErrorCode> {
  if (await isDiskFullError(error)) return "not_enough_storage";
  return PICKER_ERROR_CODES[getNativeErrorCode(error) ?? ""] ?? "picker_failed";
}
