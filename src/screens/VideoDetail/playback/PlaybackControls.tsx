import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppSlider } from "../../../components/AppSlider";
import { AppText } from "../../../components/AppText";
import { IconButton } from "../../../components/IconButton";
import { useTranslator } from "../../../hooks/useTranslator";
import { SPACING } from "../../../theme/tokens";
import type { PlaybackController } from "./playbackController";

interface PlaybackControlsProps {
  controller: PlaybackController;
}

export function PlaybackControls({ controller }: PlaybackControlsProps) {
  const { translate, formatDuration } = useTranslator();
  const { canPlay, isPlaying, positionSec } = useStore(controller.store);
  const wasPlayingBeforeDrag = useRef(false);
  const times = {
    position: formatDuration(positionSec),
    duration: formatDuration(controller.durationSec),
  };

  function handleSlidingStart() {
    wasPlayingBeforeDrag.current = isPlaying;
    controller.pausePlayback();
  }

  function handleSlidingComplete(finalPositionSec: number) {
    controller.seekPlayers(finalPositionSec);
    if (
      wasPlayingBeforeDrag.current &&
      finalPositionSec < controller.durationSec
    ) {
      controller.startPlayback();
    }
    wasPlayingBeforeDrag.current = false;
  }

  return (
    <View style={styles.row}>
      <IconButton
        variant="primary"
        icon={isPlaying ? Pause : Play}
        accessibilityLabel={translate(
          isPlaying ? "detail.pause" : "detail.play",
        )}
        isDisabled={!canPlay}
        onPress={
          isPlaying ? controller.pausePlayback : controller.startPlayback
        }
      />
      <AppSlider
        accessibilityLabel={translate("detail.position")}
        valueText={translate("detail.timeSpoken", times)}
        maximumValue={controller.durationSec}
        value={positionSec}
        disabled={!canPlay}
        onSlidingStart={handleSlidingStart}
        onValueChange={controller.seekPlayers}
        onSlidingComplete={handleSlidingComplete}
        style={styles.slider}
      />
      <AppText aria-hidden variant="caption" color="textSecondary" isTabular>
        {translate("detail.time", times)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  slider: { flex: 1 },
});
