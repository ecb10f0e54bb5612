import { StyleSheet, View } from "react-native";

import { useProgress } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import type { VideoProgress } from "../../types/video";
import { AppText } from "../AppText";
import { ProgressBar } from "../ProgressBar";

const INITIAL_PROGRESS: VideoProgress = {
  fraction: 0,
  passNumber: 1,
  etaSec: null,
};

interface RowProgressProps {
  videoId: string;
}

/** The only part of a row that subscribes to progress events. */
export function RowProgress({ videoId }: RowProgressProps) {
  const { translate, formatPercent, formatRemainingTime } = useTranslator();
  const { fraction, passNumber, etaSec } = useProgress(
    (state) => state.progressByVideoId[videoId] ?? INITIAL_PROGRESS,
  );

  return (
    <>
      <ProgressBar
        fraction={fraction}
        accessibilityLabel={translate("home.row.progressLabel")}
      />
      <View style={styles.figures}>
        <AppText variant="captionStrong" color="primary" isTabular>
          {formatPercent(fraction)}
        </AppText>
        {passNumber > 1 && (
          <AppText variant="captionStrong" color="primary">
            {translate(
              passNumber === 2 ? "home.row.secondPass" : "home.row.finalPass",
            )}
          </AppText>
        )}
        {etaSec !== null && (
          <AppText
            variant="caption"
            color="textSecondary"
            isTabular
            style={styles.remainingTime}
          >
            {formatRemainingTime(etaSec)}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  remainingTime: { marginStart: "auto" },
});
