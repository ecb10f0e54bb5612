import RotateCw from "lucide-react-native/icons/rotate-cw";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Trash from "lucide-react-native/icons/trash";
import Zap from "lucide-react-native/icons/zap";

import { ActionButton } from "../../components/ActionButton";
import { ButtonRow } from "../../components/ButtonRow";
import { isInQueue } from "../../domain/videoTransitions";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useRuntime } from "../../hooks/useRuntime";
import { useBatch } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import type { TranslationKey } from "../../i18n/catalog";
import type { VideoItem, VideoState } from "../../types/video";
import { OutputActions } from "./OutputActions";
import { ProgressActions } from "./ProgressActions";

function getCompressLabelKey(state: VideoState): TranslationKey {
  switch (state) {
    case "done":
      return "detail.compressAgain";
    case "failed":
    case "cancelled":
      return "common.retry";
    default:
      return "detail.compress";
  }
}

interface DetailActionsProps {
  video: VideoItem;
}

export function DetailActions({ video }: DetailActionsProps) {
  const navigation = useAppNavigation();
  const { list, queue, services } = useRuntime();
  const { translate } = useTranslator();
  const isRunning = useBatch((state) => state.batch.state === "running");

  function handleCompress() {
    services.device.playHaptic("impact");
    queue.retryVideo(video.id).catch(services.logError);
  }

  function handleRemove() {
    navigation.goBack();
    list.removeVideo(video.id).catch(services.logError);
  }

  if (isInQueue(video)) {
    return <ProgressActions video={video} />;
  }
  if (video.output?.path) {
    return <OutputActions video={video} onRetry={handleCompress} />;
  }
  return (
    <ButtonRow>
      {video.state === "failed" && video.metadata === null && (
        <ActionButton
          variant="danger"
          icon={Trash}
          label={translate("home.row.remove")}
          onPress={handleRemove}
        />
      )}
      {video.metadata && (
        <ActionButton
          variant="secondary"
          icon={SlidersHorizontal}
          label={translate("configure.title")}
          isDisabled={isRunning}
          onPress={() => navigation.navigate("Configure")}
        />
      )}
      <ActionButton
        icon={["loading", "ready"].includes(video.state) ? Zap : RotateCw}
        label={translate(getCompressLabelKey(video.state))}
        isDisabled={video.state === "loading"}
        onPress={handleCompress}
      />
    </ButtonRow>
  );
}
