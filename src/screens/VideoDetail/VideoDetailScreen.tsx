import Film from "lucide-react-native/icons/film";

import { EmptyState } from "../../components/EmptyState";
import { HeaderBar } from "../../components/HeaderBar";
import { IconTile } from "../../components/IconTile";
import { ScreenFrame } from "../../components/ScreenFrame";
import { VideoStateChip } from "../../components/VideoStateChip";
import type { ScreenProps } from "../../hooks/useAppNavigation";
import { useVideo } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { DetailActions } from "./DetailActions";
import { DetailContent } from "./DetailContent";

export function VideoDetailScreen({ route }: ScreenProps<"VideoDetail">) {
  const { translate } = useTranslator();
  const video = useVideo(route.params.videoId);

  if (!video) {
    return (
      <ScreenFrame header={<HeaderBar title={translate("detail.title")} />}>
        <EmptyState
          illustration={<IconTile icon={Film} tone="neutral" size={72} />}
          title={translate("detail.removedTitle")}
          message={translate("detail.removedMessage")}
        />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      key={video.id}
      header={
        <HeaderBar
          title={video.name}
          isTitleFileName
          trailing={<VideoStateChip state={video.state} />}
        />
      }
      footer={<DetailActions video={video} />}
    >
      <DetailContent video={video} />
    </ScreenFrame>
  );
}
