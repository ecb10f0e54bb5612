import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useRuntime } from "../../../hooks/useRuntime";
import type { VideoMetadata } from "../../../types/media";
import type { VideoItem } from "../../../types/video";
import { OutputPlaceholder } from "./OutputPlaceholder";
import { PaneFrame } from "./PaneFrame";
import { getPaneLayout, PANE_GAP } from "./paneLayout";
import { createPlaybackController } from "./playbackController";
import { PlaybackControls } from "./PlaybackControls";
import { PlayerPane } from "./PlayerPane";

interface ComparisonPlayerProps {
  video: VideoItem;
  source: VideoMetadata;
}

/** Plays one pair of files: give it the output's path as its `key`. */
export function ComparisonPlayer({ video, source }: ComparisonPlayerProps) {
  const { outputs, services } = useRuntime();
  const playableOutput = video.output?.path ? video.output : null;
  const shownMetadata = playableOutput?.metadata ?? source;
  const { isStacked, paneHeight } = getPaneLayout(
    source,
    shownMetadata,
    useWindowDimensions(),
  );
  const paneStyle = [!isStacked && styles.column, { minHeight: paneHeight }];

  const [controller] = useState(() =>
    createPlaybackController({
      startSec: playableOutput?.settings.trimStart ?? 0,
      durationSec: shownMetadata.durationSec,
    }),
  );
  useFocusEffect(useCallback(() => controller.pausePlayback, [controller]));

  // If the system has cleared the file, this records it, and the placeholder takes over.
  function handleOutputLoadFailure() {
    outputs.findOutputPath(video.id).catch(services.logError);
  }

  return (
    <View style={styles.container}>
      <View testID="panes" style={[styles.container, !isStacked && styles.row]}>
        <PaneFrame playerRole="original" style={paneStyle}>
          <PlayerPane
            playerRole="original"
            path={video.sourcePath}
            controller={controller}
          />
        </PaneFrame>
        <PaneFrame playerRole="output" style={paneStyle}>
          {playableOutput?.path ? (
            <PlayerPane
              playerRole="output"
              path={playableOutput.path}
              controller={controller}
              onLoadFailure={handleOutputLoadFailure}
            />
          ) : (
            <OutputPlaceholder video={video} />
          )}
        </PaneFrame>
      </View>
      <PlaybackControls controller={controller} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: PANE_GAP },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
