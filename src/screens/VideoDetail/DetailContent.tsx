import FileX from "lucide-react-native/icons/file-x";
import Film from "lucide-react-native/icons/film";

import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { IconTile } from "../../components/IconTile";
import { ToneBanner } from "../../components/ToneBanner";
import { useTranslator } from "../../hooks/useTranslator";
import type { VideoItem } from "../../types/video";
import { ComparisonCard } from "./ComparisonCard";
import { MetadataOutcomes } from "./MetadataOutcomes";
import { PlannedResult } from "./PlannedResult";
import { ComparisonPlayer } from "./playback/ComparisonPlayer";

interface DetailContentProps {
  video: VideoItem;
}

export function DetailContent({ video }: DetailContentProps) {
  const { translate } = useTranslator();
  const { metadata: source, output, errorCode } = video;
  const failure = errorCode && {
    title: translate(`errors.video.${errorCode}.title`),
    message: translate(`errors.video.${errorCode}.hint`),
  };

  if (source === null) {
    return failure ? (
      <EmptyState
        illustration={<IconTile icon={FileX} tone="error" size={72} />}
        {...failure}
      />
    ) : (
      <EmptyState
        illustration={<IconTile icon={Film} size={72} />}
        title={translate("detail.loading.title")}
        message={translate("detail.loading.message")}
      />
    );
  }

  return (
    <>
      {failure && (
        <ToneBanner tone="error" {...failure}>
          {output && (
            <AppText variant="captionStrong">
              {translate("detail.previousOutputKept")}
            </AppText>
          )}
        </ToneBanner>
      )}
      <ComparisonPlayer
        key={output?.path ?? video.sourcePath}
        video={video}
        source={source}
      />
      {output ? (
        <ComparisonCard source={source} result={output.metadata}>
          <MetadataOutcomes source={source} output={output.metadata} />
        </ComparisonCard>
      ) : (
        <PlannedResult source={source} shownErrorCode={errorCode} />
      )}
    </>
  );
}
