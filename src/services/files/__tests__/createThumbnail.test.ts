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
