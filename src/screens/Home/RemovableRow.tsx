import { useRecyclingState } from "@shopify/flash-list";
import Trash from "lucide-react-native/icons/trash";
import { useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { FadeIn } from "react-native-reanimated";

import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { QueueRow } from "../../components/QueueRow/QueueRow";
import { useVideo } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppTheme } from "../../theme/themes";
import { RADIUS, SPACING } from "../../theme/tokens";
import type { VideoItem } from "../../types/video";

/** How far a row must be dragged to be removed. */
const REMOVAL_DISTANCE = 120;

function RemovalBackground() {
  const { palette } = useAppTheme();
  const { translate } = useTranslator();

  return (
    <View
      aria-hidden
      style={[styles.background, { backgroundColor: palette.errorContainer }]}
    >
      <AppIcon icon={Trash} color="error" size={18} />
      <AppText variant="bodyStrong" color="error">
        {translate("home.row.remove")}
      </AppText>
    </View>
  );
}

const renderRemovalBackground = () => <RemovalBackground />;

interface RemovableRowProps {
  videoId: string;
  onRetry: (videoId: string) => void;
  onRemove: (video: VideoItem) => void;
}

export function RemovableRow({
  videoId,
  onRetry,
  onRemove,
}: RemovableRowProps) {
  const video = useVideo(videoId);
  const isRemovable = video?.state !== "compressing";
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [
    videoId,
    isRemovable,
  ]);

  // The list reuses this component for other videos, and a swiped video can start compressing.
  useLayoutEffect(() => {
    swipeable.current?.reset();
  }, [videoId, isRemovable]);

  if (!video) {
    return null;
  }

  const handleSwipeComplete = () => {
    // The row stays in the list while its removal awaits confirmation.
    swipeable.current?.close();
    onRemove(video);
  };

  return (
    <Animated.View
      // Only a new video fades in, and not a row that scrolling mounts.
      entering={video.state === "loading" ? FadeIn : undefined}
      style={styles.cell}
    >
      <Swipeable
        ref={swipeable}
        enabled={isRemovable}
        rightThreshold={REMOVAL_DISTANCE}
        renderRightActions={renderRemovalBackground}
        onSwipeableOpenStartDrag={() => setIsSwiped(true, true)}
        onSwipeableClose={() => setIsSwiped(false, true)}
        onSwipeableOpen={handleSwipeComplete}
        containerStyle={styles.swipeable}
      >
        <QueueRow
          video={video}
          isSwiped={isSwiped}
          onRetry={onRetry}
          onRemove={isRemovable ? () => onRemove(video) : undefined}
        />
      </Swipeable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  swipeable: { borderRadius: RADIUS.control },
  background: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
    paddingHorizontal: SPACING.lg,
  },
});
