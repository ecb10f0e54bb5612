import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { getSavedBytes } from "../../domain/savings";
import { isOutputLost } from "../../domain/videoSelection";
import { useTranslator } from "../../hooks/useTranslator";
import type { VideoItem } from "../../types/video";
import { AppText } from "../AppText";
import { RowEstimate } from "./RowEstimate";
import { StatusLine } from "./StatusLine";

interface RowOutputProps {
  video: VideoItem;
}

export function RowOutput({ video }: RowOutputProps) {
  const { translate, formatBytes, formatRatio } = useTranslator();
  const { metadata, output } = video;

  if (metadata === null || output === null) {
    return null;
  }
  if (isOutputLost(video)) {
    return (
      <StatusLine
        color="warning"
        icon={TriangleAlert}
        text={translate("home.row.outputLost.title")}
      />
    );
  }

  const outputBytes = output.metadata.sizeBytes;
  const savedBytes = getSavedBytes(video);
  const separator = translate("common.separator");

  return (
    <>
      {savedBytes > 0 ? (
        <AppText variant="caption" color="textSecondary">
          <AppText variant="captionStrong" color="success">
            {formatBytes(outputBytes)}
          </AppText>
          {separator}
          {formatRatio(metadata.sizeBytes / outputBytes)}
          {separator}
          {translate("home.row.bytesSaved", { size: formatBytes(savedBytes) })}
        </AppText>
      ) : (
        <StatusLine color="warning" text={translate("home.row.noSaving")} />
      )}
      {output.isSaved && (
        <StatusLine
          color="success"
          icon={CircleCheck}
          text={translate("home.row.savedToPhotos")}
        />
      )}
      {video.errorCode === null && <RowEstimate video={video} />}
    </>
  );
}
