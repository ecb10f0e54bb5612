import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { isAlreadySmall } from "../../domain/sizeEstimate";
import { useTranslator } from "../../hooks/useTranslator";
import type { VideoItem } from "../../types/video";
import { StatusLine } from "./StatusLine";
import { usePlanResult } from "./usePlanResult";

interface RowEstimateProps {
  video: VideoItem;
}

export function RowEstimate({ video }: RowEstimateProps) {
  const { translate, formatBytes } = useTranslator();
  const result = usePlanResult(video);

  if (result === null || video.metadata === null) {
    return null;
  }
  if (result.plan === null) {
    return (
      <StatusLine
        color="warning"
        icon={TriangleAlert}
        text={translate(`errors.video.${result.errorCode}.title`)}
      />
    );
  }

  const size = formatBytes(result.plan.estimatedBytes);
  if (video.output) {
    return (
      <StatusLine
        color="primary"
        text={translate("home.row.estimateWithNewSettings", { size })}
      />
    );
  }
  const estimate = translate("home.row.estimate", { size });
  return isAlreadySmall(video.metadata, result.plan) ? (
    <StatusLine
      color="textSecondary"
      text={[translate("home.row.alreadySmall"), estimate].join(
        translate("common.separator"),
      )}
    />
  ) : (
    <StatusLine color="primary" text={estimate} />
  );
}
