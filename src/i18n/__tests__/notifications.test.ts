import { describe, expect, it } from "vitest";

import { launchTestApp } from "../../../dev/testing/createTestApp";

describe("the notification at the end of a run", () => {
  it.each([
    ["ro", "Comprimare încheiată", "2 finalizate"],
    ["ja", "圧縮が終了しました", "2本完了"],
  ])("is in the chosen language, %s", async (language, title, message) => {
    const app = await launchTestApp();
    app.stores.preferences.getState().updatePreferences({ language });
    await app.importVideos(["first.mp4", "second.mp4"]);

    await app.startBatch();
    await app.completeAllJobs();

    expect(app.services.notifications.sent).toEqual([{ title, message }]);
  });
});
