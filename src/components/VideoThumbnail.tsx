import Film from "lucide-react-native/icons/film";
import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";

import { useRuntime } from "../hooks/useRuntime";
import { useTranslator } from "../hooks/useTranslator";
import { useAppTheme } from "../theme/themes";
import { RADIUS, SPACING } from "../theme/tokens";
import type { VideoItem } from "../types/video";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

interface VideoThumbnailProps {
  video: Pick<VideoItem, "thumbnailPath" | "metadata">;
  size?: number;
}

export function VideoThumbnail({
  video: { thumbnailPath, metadata },
  size = 68,
}: VideoThumbnailProps) {
  const { palette } = useAppTheme();
  const { services } = useRuntime();
  const { formatDuration } = useTranslator();
  // A path and not a flag, since a list recycles this component for other videos.
  const [failedPath, setFailedPath] = useState<string | null>(null);

  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: palette.surfaceVariant },
      ]}
    >
      {thumbnailPath === null || thumbnailPath === failedPath ? (
        <AppIcon icon={Film} color="textSecondary" size={22} />
      ) : (
        <Image
          key={thumbnailPath}
          testID="thumbnail-image"
          source={{ uri: services.fileStore.getUri(thumbnailPath) }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setFailedPath(thumbnailPath)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {metadata && (
        <View
          style={[styles.duration, { backgroundColor: palette.mediaScrim }]}
        >
          <AppText variant="label" color="onFill" maxFontSizeMultiplier={1.2}>
            {formatDuration(metadata.durationSec)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.chip,
    overflow: "hidden",
  },
  duration: {
    position: "absolute",
    end: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: 5,
  },
});
