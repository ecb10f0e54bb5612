import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useTranslator } from "../../hooks/useTranslator";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/tokens";
import type { VideoItem } from "../../types/video";
import { AppText } from "../AppText";
import { FileNameText } from "../FileNameText";
import { OutlinedCard } from "../OutlinedCard";
import { VideoStateChip } from "../VideoStateChip";
import { VideoThumbnail } from "../VideoThumbnail";
import { getRowAction, RowActionButton } from "./RowActionButton";
import { RowHint } from "./RowHint";
import { RowStatus } from "./RowStatus";

interface QueueRowProps {
  video: VideoItem;
  /** Keeps the end of a drag from counting as a press. */
  isSwiped?: boolean;
  onRetry: (videoId: string) => void;
  /** Offered to screen readers, which cannot swipe. */
  onRemove?: () => void;
}

export function QueueRow({
  video,
  isSwiped = false,
  onRetry,
  onRemove,
}: QueueRowProps) {
  const navigation = useAppNavigation();
  const { translate, formatBytes, formatFrameSize } = useTranslator();
  const { isNarrow } = useCompactLayout();
  const { id, name, state, metadata } = video;
  const action = getRowAction(video);

  return (
    <OutlinedCard testID="queue-row" style={styles.card}>
      <View>
        <TouchableRipple
          role="button"
          accessibilityHint={translate("home.row.openHint")}
          accessibilityActions={
            onRemove
              ? [{ name: "remove", label: translate("home.row.remove") }]
              : []
          }
          onAccessibilityAction={onRemove}
          disabled={isSwiped}
          onPress={() => navigation.navigate("VideoDetail", { videoId: id })}
        >
          <View style={styles.content}>
            <VideoThumbnail video={video} size={isNarrow ? 56 : 68} />
            <View style={styles.text}>
              <View style={styles.titleRow}>
                <FileNameText style={styles.name}>{name}</FileNameText>
                <VideoStateChip state={state} />
              </View>
              <View style={[styles.details, action && styles.besideAction]}>
                {metadata && (
                  <AppText variant="caption" color="textSecondary">
                    {[
                      formatFrameSize(metadata),
                      formatBytes(metadata.sizeBytes),
                    ].join(translate("common.separator"))}
                  </AppText>
                )}
                <RowStatus video={video} />
              </View>
            </View>
          </View>
        </TouchableRipple>
        {/* A sibling, since VoiceOver cannot focus a button inside a button. */}
        {action && (
          <View style={styles.action}>
            <RowActionButton video={video} action={action} onRetry={onRetry} />
          </View>
        )}
      </View>
      <RowHint video={video} />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: RADIUS.control },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xs },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  // The chip moves to its own line when it leaves the name less than flexBasis.
  name: { flexGrow: 1, flexBasis: 88 },
  details: { gap: SPACING.xs },
  besideAction: { minHeight: 40, paddingEnd: MIN_TOUCH_SIZE },
  action: { position: "absolute", end: SPACING.sm, bottom: SPACING.sm },
});
