import { StyleSheet } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import type { VideoItem } from "../../types/video";
import { ProgressBar } from "../ProgressBar";
import { RowEstimate } from "./RowEstimate";
import { RowOutput } from "./RowOutput";
import { RowProgress } from "./RowProgress";
import { RowSkeleton } from "./RowSkeleton";
import { StatusLine } from "./StatusLine";

interface RowStatusProps {
  video: VideoItem;
}

export function RowStatus({ video }: RowStatusProps) {
  const { translate } = useTranslator();

  switch (video.state) {
    case "loading":
      return <RowSkeleton />;
    case "ready":
    case "cancelled":
      return <RowEstimate video={video} />;
    case "queued":
      return <ProgressBar fraction={0} isMuted style={styles.emptyBar} />;
    case "compressing":
      // The key keeps a recycled row's bar from easing from another video's value.
      return <RowProgress key={video.id} videoId={video.id} />;
    case "done":
      return <RowOutput video={video} />;
    case "failed":
      return (
        video.errorCode && (
          <StatusLine
            color="error"
            text={translate(`errors.video.${video.errorCode}.title`)}
          />
        )
      );
  }
}

const styles = StyleSheet.create({
  emptyBar: { marginVertical: SPACING.xs },
});
