import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/ProgressBar";
import { getCodecName } from "../../domain/codecName";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import type { VideoMetadata } from "../../types/media";

export type FileSummary = Pick<
  VideoMetadata,
  "width" | "height" | "videoCodec" | "sizeBytes"
>;

interface SizeRowProps {
  label: string;
  file: FileSummary;
  sizeText: string;
  /** The size relative to the larger of the two files. */
  fraction: number;
  isMuted?: boolean;
}

export function SizeRow({
  label,
  file,
  sizeText,
  fraction,
  isMuted,
}: SizeRowProps) {
  const { translate, formatFrameSize } = useTranslator();
  const formatText = [
    formatFrameSize(file),
    getCodecName(file.videoCodec),
  ].join(translate("common.separator"));

  return (
    <View accessible style={styles.container}>
      <View style={styles.line}>
        <View style={styles.description}>
          <AppText variant="captionStrong">{label}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatText}
          </AppText>
        </View>
        <AppText variant="captionStrong">{sizeText}</AppText>
      </View>
      <ProgressBar fraction={fraction} isMuted={isMuted} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  line: { flexDirection: "row", gap: SPACING.sm },
  description: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
  },
});
