import { shareAsync } from "expo-sharing";
import { expect, it, vi } from "vitest";
import { createNativeError } from "../../__tests__/createNativeError";
import { shareVideo } from "../shareVideo";

vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }));

it("ignores a second tap while the share sheet is open", async () => {
  shareAsync.mockRejectedValue(createNativeError("ERR_SHARING_IN_PROGRESS"));

  await expect(shareVideo("file:///a.mp4")).resolves.toBeUndefined();
});

it("rejects when sharing fails", async () => {
  shareAsync.mockRejectedValue(createNativeError("ERR_SHARING_FAILED"));

  await expect(shareVideo("file:///a.mp4")).rejects.toThrow();
});
