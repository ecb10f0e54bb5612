import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";

import { isRetryable } from "../../domain/videoSelection";
import { isInQueue } from "../../domain/videoTransitions";
import { useRuntime } from "../../hooks/useRuntime";
import { useTranslator } from "../../hooks/useTranslator";
import type { VideoItem } from "../../types/video";
import { IconButton } from "../IconButton";

type RowAction = "cancel" | "retry";

export function getRowAction(video: VideoItem): RowAction | null {
  if (isInQueue(video)) {
    return "cancel";
  }
  return video.state === "cancelled" || isRetryable(video) ? "retry" : null;
}

interface RowActionButtonProps {
  video: VideoItem;
  action: RowAction;
  onRetry: (videoId: string) => void;
}

export function RowActionButton({
  video: { id, name },
  action,
  onRetry,
}: RowActionButtonProps) {
  const { queue } = useRuntime();
  const { translate } = useTranslator();
  const isCancel = action === "cancel";

  return (
    <IconButton
      variant="tonal"
      icon={isCancel ? X : RotateCw}
      accessibilityLabel={translate(`home.row.${action}`, { name })}
      onPress={() => (isCancel ? queue.cancelVideo(id) : onRetry(id))}
    />
  );
}
