import CircleCheck from "lucide-react-native/icons/circle-check";
import FileX from "lucide-react-native/icons/file-x";
import Film from "lucide-react-native/icons/film";
import Hourglass from "lucide-react-native/icons/hourglass";

import { isInQueue } from "../../../domain/videoTransitions";
import { useTranslator } from "../../../hooks/useTranslator";
import type { VideoItem } from "../../../types/video";
import { PaneMessage } from "./PaneMessage";

const APPEARANCES = {
  notCompressed: { icon: Film, tone: "neutral" },
  inQueue: { icon: Hourglass, tone: "primary" },
  saved: { icon: CircleCheck, tone: "success" },
  lost: { icon: FileX, tone: "warning" },
} as const;

function getPlaceholderKind(video: VideoItem): keyof typeof APPEARANCES {
  if (isInQueue(video)) {
    return "inQueue";
  }
  if (video.output === null) {
    return "notCompressed";
  }
  return video.output.isSaved ? "saved" : "lost";
}

interface OutputPlaceholderProps {
  video: VideoItem;
}

/** Says why the video has no output file. */
export function OutputPlaceholder({ video }: OutputPlaceholderProps) {
  const { translate } = useTranslator();
  const kind = getPlaceholderKind(video);

  return (
    <PaneMessage
      {...APPEARANCES[kind]}
      title={translate(`detail.placeholder.${kind}.title`)}
      message={translate(`detail.placeholder.${kind}.message`)}
    />
  );
}
