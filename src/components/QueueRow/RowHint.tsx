import { StyleSheet, View } from "react-native";

import { BYTES_PER_MB } from "../../domain/units";
import { isOutputLost } from "../../domain/videoSelection";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppTheme } from "../../theme/themes";
import { SPACING } from "../../theme/tokens";
import type { VideoItem } from "../../types/video";
import { AppText } from "../AppText";
import { StatusLine } from "./StatusLine";
import { usePlanResult } from "./usePlanResult";

function useHintText(video: VideoItem): string | null {
  const { translate, formatBytes } = useTranslator();
  const planResult = usePlanResult(video);

  if (video.errorCode !== null) {
    return translate(`errors.video.${video.errorCode}.hint`);
  }
  if (video.state === "done" && isOutputLost(video)) {
    return translate("home.row.outputLost.hint");
  }
  switch (planResult?.errorCode) {
    case "outside_trim_range":
      return translate("home.row.planHints.outside_trim_range");
    case "target_too_small":
      return translate("home.row.planHints.target_too_small", {
        size: formatBytes(planResult.minimumTargetMB * BYTES_PER_MB),
      });
    default:
      return null;
  }
}

interface RowHintProps {
  video: VideoItem;
}

/** Says what to do about the row's failure or warning, if it has one. */
export function RowHint({ video }: RowHintProps) {
  const { palette } = useAppTheme();
  const { translate } = useTranslator();
  const hint = useHintText(video);

  if (hint === null) {
    return null;
  }
  return (
    <View accessible style={[styles.hint, { borderTopColor: palette.outline }]}>
      {video.state === "done" && video.errorCode !== null && (
        <StatusLine
          color="error"
          text={translate("home.row.reencodeFailed", {
            cause: translate(`errors.video.${video.errorCode}.title`),
          })}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    gap: 2,
    marginHorizontal: SPACING.md,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});
