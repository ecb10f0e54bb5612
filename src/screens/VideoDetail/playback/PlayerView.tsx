import { useVideoPlayer, VideoView } from "expo-video";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { useLayoutEffect, useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { useRuntime } from "../../../hooks/useRuntime";
import { useTranslator } from "../../../hooks/useTranslator";
import { darkPalette } from "../../../theme/palettes";
import { useAppTheme } from "../../../theme/themes";
import type { PlaybackController, PlayerRole } from "./playbackController";
import { usePlayerLoad } from "./usePlayerLoad";

interface PlayerViewProps {
  playerRole: PlayerRole;
  path: string;
  controller: PlaybackController;
  onError: (error: Error) => void;
}

/** Owns one player for one file, and releases it when unmounted. */
export function PlayerView({
  playerRole,
  path,
  controller,
  onError,
}: PlayerViewProps) {
  const { fileStore, logError } = useRuntime().services;
  const { palette } = useAppTheme();
  const { translate } = useTranslator();
  const viewRef = useRef<VideoView>(null);
  const [isFullscreen, setIsFullscreen] = useState(false);
  const player = useVideoPlayer(fileStore.getUri(path), (createdPlayer) => {
    // The iOS default stops other apps' audio even for a muted player.
    createdPlayer.audioMixingMode = "auto";
    createdPlayer.allowsExternalPlayback = false;
  });
  const isLoaded = usePlayerLoad(player, onError);

  // A layout effect, so that its cleanup precedes the release in useVideoPlayer's effect.
  useLayoutEffect(
    () => (isLoaded ? controller.attachPlayer(playerRole, player) : undefined),
    [controller, isLoaded, player, playerRole],
  );

  function handleFullscreenEnter() {
    setIsFullscreen(true);
    controller.handleFullscreenEnter(playerRole);
  }

  function handleFullscreenExit() {
    setIsFullscreen(false);
    controller.handleFullscreenExit();
  }

  return (
    <View style={[styles.frame, isLoaded && styles.letterbox]}>
      <VideoView
        ref={viewRef}
        player={player}
        // iOS uses one view controller inline and in full screen, where its controls are the way out.
        nativeControls={isFullscreen}
        contentFit="contain"
        // Android's default surface ignores rounded corners and screen transitions.
        surfaceType="textureView"
        allowsVideoFrameAnalysis={false}
        onFullscreenEnter={handleFullscreenEnter}
        onFullscreenExit={handleFullscreenExit}
        style={styles.video}
      />
      {isLoaded ? (
        <IconButton
          variant="overlay"
          icon={Maximize2}
          accessibilityLabel={translate(`detail.fullscreen.${playerRole}`)}
          onPress={() => viewRef.current?.enterFullscreen().catch(logError)}
          style={styles.fullscreenButton}
        />
      ) : (
        <ActivityIndicator
          aria-label={translate("states.loading")}
          color={palette.primary}
          style={styles.frame}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0 },
  // Dark in both themes, like the bars of any video player.
  letterbox: { backgroundColor: darkPalette.background },
  video: { width: "100%", height: "100%" },
  fullscreenButton: { position: "absolute", end: 0, bottom: 0 },
});
