import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/ProgressBar";
import { useRuntime } from "../../hooks/useRuntime";
import { useProgress } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import type { VideoItem } from "../../types/video";

interface ProgressActionsProps {
  video: VideoItem;
}

export function ProgressActions({ video }: ProgressActionsProps) {
  const { queue } = useRuntime();
  const { translate, formatPercent, formatRemainingTime } = useTranslator();
  const progress = useProgress((state) => state.progressByVideoId[video.id]);
  const { fraction = 0, passNumber = 1, etaSec = null } = progress ?? {};
  const isQueued = video.state === "queued";
  const passLabel = translate(
    passNumber > 1 ? "detail.secondPass" : "states.compressing",
  );
  const label = isQueued ? translate("detail.waiting") : passLabel;
  const figures = [
    formatPercent(fraction),
    ...(etaSec === null ? [] : [formatRemainingTime(etaSec)]),
  ];

  return (
    <>
      <View style={styles.status}>
        <AppText variant="captionStrong">{label}</AppText>
        {!isQueued && (
          <AppText variant="captionStrong" color="primary" isTabular>
            {figures.join(translate("common.separator"))}
          </AppText>
        )}
      </View>
      <ProgressBar
        fraction={fraction}
        accessibilityLabel={label}
        style={styles.bar}
      />
      <ActionButton
        variant="secondary"
        label={translate("common.cancel")}
        onPress={() => queue.cancelVideo(video.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  bar: { marginBottom: SPACING.xs },
});
