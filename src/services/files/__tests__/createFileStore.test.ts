import { beforeEach, describe, expect, it, vi } from "vitest";
import {
  CACHE_URI,
  disk,
  fileSystem,
  legacyFileSystem,
  readFile,
  resetDisk,
  TMP_URI,
  writeFile,
} from "../../__tests__/expoFileSystemMock";
import { deleteAppFile, moveAppFile } from "../appDirectories";
import { createFileStore } from "../createFileStore";

vi.mock("expo-file-system", () => fileSystem);
vi.mock("expo-file-system/legacy", () => legacyFileSystem);
vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));

const PICKER_COPY_URI = `${CACHE_URI}ImagePicker/copy.mov`;
const INBOX_COPY_URI =
  "file:///private/var/App/tmp/app.slimreel-Inbox/My%20clip.mov";
const DOCUMENT_URI =
  "content://com.android.externalstorage.documents/document/primary%3Aclip.mp4";
const FOREIGN_URIS = [
  DOCUMENT_URI,
  "file:///storage/emulated/0/DCIM/clip.mp4",
  "file:///var/App/Documents/clip.mp4",
  `${CACHE_URI}ImagePickerBackup/clip.mp4`,
  `${CACHE_URI}ImagePicker/../../../Documents/clip.mp4`,
  `${CACHE_URI}ImagePicker/%2E%2E/clip.mp4`,
];

beforeEach(() => resetDisk());

describe("paths", () => {
  it.each([
    "My clip.mp4",
    "100% #1?.mp4",
    "50%20off.mp4",
    `Ana's "best" [1] (2)!~*|^.mp4`,
    "🎬 海边.mp4",
  ])("stores and lists the name %s unchanged", async (name) => {
    writeFile(PICKER_COPY_URI, "video");
    const store = createFileStore();

    await store.importFile(PICKER_COPY_URI, `a/${name}`);

    expect(await store.listFiles()).toEqual([`a/${name}`]);
  });

  it("encodes every character that hides the MIME type from Android", () => {
    const uri = createFileStore().getUri(`a/Ana's "best" [1]!~* #🎬.mp4`);

    expect(uri.split("/").at(-1)).toMatch(/^[\w.()%-]+$/);
  });

  it("refuses a path that leaves the root", async () => {
    await expect(
      createFileStore().deletePath("../ImagePicker"),
    ).rejects.toThrow();
  });

  it("lists no files before the root exists", async () => {
    expect(await createFileStore().listFiles()).toEqual([]);
  });
});

describe("importFile", () => {
  it.each([PICKER_COPY_URI, INBOX_COPY_URI])(
    "moves the temporary copy %s",
    async (uri) => {
      writeFile(uri, "video");
      const store = createFileStore();

      await store.importFile(uri, "a/source.mov");

      expect(readFile(store.getUri("a/source.mov"))).toBe("video");
      expect(readFile(uri)).toBeUndefined();
    },
  );

  it.each(FOREIGN_URIS)(
    "copies the original %s and leaves it in place",
    async (uri) => {
      writeFile(uri, "video");
      const store = createFileStore();

      await store.importFile(uri, "a/source.mp4");

      expect(await store.listFiles()).toEqual(["a/source.mp4"]);
      expect(readFile(uri)).toBe("video");
    },
  );

  it("leaves no partial file when a copy fails", async () => {
    writeFile(DOCUMENT_URI, "video");
    disk.copyError = new Error("EIO");
    const store = createFileStore();

    await expect(
      store.importFile(DOCUMENT_URI, "a/source.mp4"),
    ).rejects.toThrow("EIO");
    expect(await store.listFiles()).toEqual([]);
  });

  it("reports a full disk as not_enough_storage", async () => {
    writeFile(DOCUMENT_URI, "video");
    disk.copyError = new Error(
      "write failed: ENOSPC (No space left on device)",
    );

    await expect(
      createFileStore().importFile(DOCUMENT_URI, "a/source.mp4"),
    ).rejects.toMatchObject({ code: "not_enough_storage" });
  });
});

describe("deleting", () => {
  it("deletes a directory with its files", async () => {
    const store = createFileStore();
    writeFile(store.getUri("a/output/clip.mp4"), "video");
    writeFile(store.getUri("ab/clip.mp4"), "video");

    await store.deletePath("a");

    expect(await store.listFiles()).toEqual(["ab/clip.mp4"]);
  });

  it("accepts a missing path", async () => {
    await expect(createFileStore().deletePath("a")).resolves.toBeUndefined();
  });

  it.each([...FOREIGN_URIS, TMP_URI])("refuses to delete %s", (uri) => {
    expect(() => deleteAppFile(uri)).toThrow("outside the app's own");
  });

  it("refuses to move an original", async () => {
    await expect(moveAppFile(DOCUMENT_URI, PICKER_COPY_URI)).rejects.toThrow(
      "outside the app's own",
    );
  });

  it("discards a temporary copy", async () => {
    writeFile(INBOX_COPY_URI, "video");

    await createFileStore().discardTemporaryCopy(INBOX_COPY_URI);

    expect(readFile(INBOX_COPY_URI)).toBeUndefined();
  });

  it("keeps an original that it is asked to discard", async () => {
    writeFile(DOCUMENT_URI, "video");

    await createFileStore().discardTemporaryCopy(DOCUMENT_URI);

    expect(readFile(DOCUMENT_URI)).toBe("video");
  });
});

describe("clearTemporaryCopies", () => {
  it("deletes the copies of an earlier process", async () => {
    resetDisk({
      [PICKER_COPY_URI]: "video",
      [INBOX_COPY_URI]: "video",
      [`${CACHE_URI}VideoThumbnails/frame.jpg`]: "image",
    });

    await createFileStore().clearTemporaryCopies();

    expect([...disk.files.keys()]).toEqual([]);
  });

  it("keeps a copy that this process made", async () => {
    const store = createFileStore();
    writeFile(PICKER_COPY_URI, "video");

    await store.clearTemporaryCopies();

    expect(readFile(PICKER_COPY_URI)).toBe("video");
  });

  it("keeps the store's own files", async () => {
    writeFile(createFileStore().getUri("a/source.mp4"), "video");
    const store = createFileStore();

    await store.clearTemporaryCopies();

    expect(await store.hasFile("a/source.mp4")).toBe(true);
  });
});

it("reads only the start of a file", async () => {
  writeFile(DOCUMENT_URI, "0123456789");

  const bytes = await createFileStore().readFileStart(DOCUMENT_URI, 4);

  expect(new TextDecoder().decode(bytes)).toBe("0123");
});
