import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";
import { beforeEach, expect, it, vi } from "vitest";
import {
  CACHE_URI,
  disk,
  fileSystem,
  legacyFileSystem,
  resetDisk,
} from "../../__tests__/expoFileSystemMock";
import { createPhotoLibrary } from "../createPhotoLibrary";

vi.mock("expo-file-system", () => fileSystem);
vi.mock("expo-file-system/legacy", () => legacyFileSystem);
vi.mock("react-native", () => ({ Platform: {} }));
vi.mock("expo-media-library", () => ({
  Asset: { create: vi.fn() },
  requestPermissionsAsync: vi.fn(),
}));

const OUTPUT_URI = `${CACHE_URI}Slimreel/a/My%20clip%20%231_slim.mp4`;

const { saveVideo } = createPhotoLibrary();

beforeEach(() => {
  vi.resetAllMocks();
  resetDisk({ [OUTPUT_URI]: "video" });
  Object.assign(Platform, { OS: "ios", Version: "26.0" });
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

it("saves the file under its encoded URI", async () => {
  await saveVideo(OUTPUT_URI);

  expect(Asset.create).toHaveBeenCalledExactlyOnceWith(OUTPUT_URI);
});

it.each([
  ["ios", "26.0"],
  ["android", 29],
])("asks for add-only access on %s %s", async (OS, Version) => {
  Object.assign(Platform, { OS, Version });

  await saveVideo(OUTPUT_URI);

  expect(requestPermissionsAsync).toHaveBeenCalledExactlyOnceWith(true);
});

it("asks for nothing from Android 11", async () => {
  Object.assign(Platform, { OS: "android", Version: 30 });

  await saveVideo(OUTPUT_URI);

  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it("reports a denial", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(saveVideo(OUTPUT_URI)).rejects.toMatchObject({
    code: "access_denied",
  });
});

it("reports a missing file without creating a gallery entry", async () => {
  resetDisk();

  await expect(saveVideo(OUTPUT_URI)).rejects.toMatchObject({
    code: "output_missing",
  });
  expect(Asset.create).not.toHaveBeenCalled();
});

it.each([
  [1_000, "not_enough_storage"],
  [50_000_000_000, "save_failed"],
])("reports a failure with %d free bytes as %s", async (freeBytes, code) => {
  disk.freeBytes = freeBytes;
  Asset.create.mockRejectedValue(new Error("The operation failed"));

  await expect(saveVideo(OUTPUT_URI)).rejects.toMatchObject({ code });
});
