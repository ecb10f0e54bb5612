import { getDocumentAsync } from "expo-document-picker";
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { createNativeError } from "../../__tests__/createNativeError";
import {
  CACHE_URI,
  disk,
  fileSystem,
  legacyFileSystem,
  readFile,
  resetDisk,
  writeFile,
} from "../../__tests__/expoFileSystemMock";
import { createVideoPicker } from "../createVideoPicker";

vi.mock("expo-file-system", () => fileSystem);
vi.mock("expo-file-system/legacy", () => legacyFileSystem);
vi.mock("react-native", () => ({ Platform: { OS: "android" } }));
vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }));
vi.mock("expo-image-picker", () => ({
  getPendingResultAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
  VideoExportPreset: { Passthrough: 0 },
}));

const COPY_URI = `${CACHE_URI}ImagePicker/copy.mov`;
const LOCAL_URI =
  "content://com.android.providers.media.documents/document/video%3A7";
const CLOUD_URI = "content://com.example.drive/document/7";
const ASSET = {
  uri: COPY_URI,
  fileName: "IMG_1.MOV",
  fileSize: 5,
  assetId: "A/L0",
};

const picker = createVideoPicker(() => "id");

beforeEach(() => {
  vi.resetAllMocks();
  resetDisk({
    [COPY_URI]: "video",
    [LOCAL_URI]: "local",
    [CLOUD_URI]: "in the cloud",
  });
});

describe("photos", () => {
  it("returns each asset with its name, size and id", async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [ASSET] });

    expect(await picker.pickVideos("photos")).toEqual([
      {
        uri: COPY_URI,
        name: "IMG_1.MOV",
        sizeBytes: 5,
        sourceKind: "photos",
        assetId: "A/L0",
      },
    ]);
  });

  it("asks for the download of a video that is only in iCloud", async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [ASSET] });

    await picker.pickVideos("photos");

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ shouldDownloadFromNetwork: true }),
    );
  });

  it("takes a missing name and size from the copy", async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: COPY_URI }] });

    expect(await picker.pickVideos("photos")).toMatchObject([
      { name: "copy.mov", sizeBytes: 5, assetId: null },
    ]);
  });

  it("returns no videos when cancelled", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickVideos("photos")).toEqual([]);
  });

  it.each([
    ["ERR_USER_REJECTED_PERMISSIONS", "access_denied"],
    ["ERR_FAILED_TO_READ_VIDEO", "download_failed"],
    ["ERR_UNEXPECTED", "picker_failed"],
  ])("reports %s as %s", async (nativeCode, code) => {
    launchImageLibraryAsync.mockRejectedValue(createNativeError(nativeCode));

    await expect(picker.pickVideos("photos")).rejects.toMatchObject({ code });
  });

  it("recognizes a full disk when the message is localized", async () => {
    disk.freeBytes = 2_000_000;
    launchImageLibraryAsync.mockRejectedValue(new Error("Espace insuffisant"));

    await expect(picker.pickVideos("photos")).rejects.toMatchObject({
      code: "not_enough_storage",
    });
  });

  it("deletes only the failed selection's copies", async () => {
    const orphanUri = `${CACHE_URI}ImagePicker/orphan.mov`;
    launchImageLibraryAsync.mockImplementation(async () => {
      writeFile(orphanUri, "video");
      throw new Error("The second item failed");
    });

    await expect(picker.pickVideos("photos")).rejects.toThrow();

    expect(readFile(orphanUri)).toBeUndefined();
    expect(readFile(COPY_URI)).toBe("video");
  });
});

describe("files", () => {
  it("returns an on-device document without copying it", async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: LOCAL_URI, name: "a.mp4", size: 5 }],
    });

    expect(await picker.pickVideos("files")).toEqual([
      {
        uri: LOCAL_URI,
        name: "a.mp4",
        sizeBytes: 5,
        sourceKind: "files",
        assetId: null,
      },
    ]);
  });

  it("downloads a cloud document to a temporary copy", async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: CLOUD_URI, name: "a.mp4", size: null }],
    });

    expect(await picker.pickVideos("files")).toMatchObject([
      { uri: `${CACHE_URI}ImagePicker/id`, name: "a.mp4", sizeBytes: 12 },
    ]);
    expect(readFile(CLOUD_URI)).toBe("in the cloud");
  });

  it("reports a failed download", async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: CLOUD_URI, name: "a.mp4" }],
    });
    disk.copyError = new Error("Network is unreachable");

    await expect(picker.pickVideos("files")).rejects.toMatchObject({
      code: "download_failed",
    });
  });
});

describe("getPendingVideos", () => {
  it("returns a selection that outlived the activity", async () => {
    getPendingResultAsync.mockResolvedValue({ assets: [ASSET] });

    expect(await picker.getPendingVideos()).toMatchObject([{ uri: COPY_URI }]);
  });

  it("returns no videos when there is no selection", async () => {
    getPendingResultAsync.mockResolvedValue(null);

    expect(await picker.getPendingVideos()).toEqual([]);
  });
});
