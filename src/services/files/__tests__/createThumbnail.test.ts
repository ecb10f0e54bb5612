import { getThumbnailAsync } from "expo-video-thumbnails";
import { beforeEach, expect, it, vi } from "vitest";
import { createThumbnail } from "../createThumbnail";

vi.mock("expo-video-thumbnails", () => ({ getThumbnailAsync: vi.fn() }));

beforeEach(() => {
  getThumbnailAsync.mockReset().mockResolvedValue({ uri: "frame.jpg" });
});

it("asks for the frame in whole milliseconds", async () => {
  await createThumbnail("a.mp4", 0.3337);

  expect(getThumbnailAsync.mock.calls[0][1].time).toBe(334);
});

it("decodes one frame at a time", async () => {
  const events = [];
  getThumbnailAsync.mockImplementation(async (uri) => {
    events.push(`start ${uri}`);
    await new Promise(setImmediate);
    events.push(`end ${uri}`);
    return { uri };
  });

  await Promise.all([createThumbnail("a", 0), createThumbnail("b", 0)]);

  expect(events).toEqual(["start a", "end a", "start b", "end b"]);
});

it("continues after a failure", async () => {
  getThumbnailAsync.mockRejectedValueOnce(new Error("No frame"));

  await expect(createThumbnail("a", 0)).rejects.toThrow("No frame");
  expect(await createThumbnail("b", 0)).toBe("frame.jpg");
});
