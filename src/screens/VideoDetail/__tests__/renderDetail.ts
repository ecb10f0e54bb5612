import { screen, within } from "@testing-library/react-native";

import { getVideoPlayers } from "../../../../dev/testing/expoVideoMock";
import { actAndFlush, renderApp } from "../../../../dev/testing/renderApp";
import type { VideoMetadata } from "../../../types/media";
import type { CompressionSettings } from "../../../types/settings";

export const NAME = "beach.mp4";

interface DetailOptions {
  source?: Partial<VideoMetadata> | null;
  settings?: Partial<CompressionSettings>;
  output?: Partial<VideoMetadata>;
}

/** Opens Video Detail for a video that is not compressed. Its players stay loading. */
export async function renderDetail({ source, settings }: DetailOptions = {}) {
  const app = await renderApp({
    isPro: true,
    videos: [{ name: NAME, metadata: source }],
  });
  await app.applySettings(settings ?? {});
  await app.navigate("VideoDetail", { videoId: app.getVideo(NAME).id });
  const { fileStore } = app.services;

  return {
    ...app,

    /** Each loading player becomes ready, or fails if its file does not exist. */
    settlePlayers: () =>
      actAndFlush(() => {
        for (const player of getVideoPlayers()) {
          const file = fileStore.findFile(fileStore.getPath(`${player.uri}`));
          if (file?.metadata) {
            player.simulateLoad(file.metadata.durationSec);
          } else {
            player.simulateError();
          }
        }
      }),
  };
}

/** Opens Video Detail and compresses the video, by default from 100 MB to 20 MB. */
export async function renderDoneDetail(options: DetailOptions = {}) {
  const app = await renderDetail(options);
  await app.startBatch();
  await app.completeAllJobs({ sizeBytes: 20_000_000, ...options.output });
  return app;
}

export function getPane(playerRole: "original" | "output") {
  return within(screen.getByTestId(`${playerRole}-pane`));
}
