import Check from "lucide-react-native/icons/check";

import { useTranslator } from "../hooks/useTranslator";
import type { Tone } from "../theme/palettes";
import type { VideoState } from "../types/video";
import { Badge } from "./Badge";

const STATE_TONES: Record<VideoState, Tone> = {
  loading: "neutral",
  ready: "neutral",
  queued: "neutral",
  compressing: "primary",
  done: "success",
  failed: "error",
  cancelled: "neutral",
};

interface VideoStateChipProps {
  state: VideoState;
}

export function VideoStateChip({ state }: VideoStateChipProps) {
  const { translate } = useTranslator();

  return (
    <Badge
      label={translate(`states.${state}`)}
      tone={STATE_TONES[state]}
      icon={state === "done" ? Check : undefined}
    />
  );
}
