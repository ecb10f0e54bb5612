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

export function VideoThumbnail({ video, size = 68 }: VideoThumbnailProps) {
  const { palette } = useAppTheme();
  const { services } = useRuntime();
  const { formatDuration } = useTranslator();
  const { thumbnailPath, metadata } = video;
  // Not a flag or a path: a list recycles this component, and a new thumbnail reuses its path.
  const [failedVideo, setFailedVideo] = useState<typeof video | null>(null);

  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: palette.surfaceVariant },
      ]}
    >
      {thumbnailPath === null || video === failedVideo ? (
        <AppIcon icon={Film} color="textSecondary" size={22} />
      ) : (
        <Image
          key={thumbnailPath}
          testID="thumbnail-image"
          source={{ uri: services.fileStore.getUri(thumbnailPath) }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setFailedVideo(video)}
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
