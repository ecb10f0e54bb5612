import { ToneBanner } from "../../components/ToneBanner";
import { createEncodingPlan } from "../../domain/encodingPlan";
import { useSummary } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import type { VideoErrorCode } from "../../types/errors";
import type { VideoMetadata } from "../../types/media";
import { ComparisonCard } from "./ComparisonCard";

interface PlannedResultProps {
  source: VideoMetadata;
  /** A failure that the screen already shows, and that is not repeated. */
  shownErrorCode: VideoErrorCode | null;
}

/** What the batch's current settings would make of `source`. */
export function PlannedResult({ source, shownErrorCode }: PlannedResultProps) {
  const { translate } = useTranslator();
  const settings = useSummary((state) => state.effectiveSettings);
  const capabilities = useSummary((state) => state.capabilities);
  const { plan, errorCode } = createEncodingPlan(
    source,
    settings,
    capabilities,
  );

  if (plan === null) {
    return errorCode === shownErrorCode ? null : (
      <ToneBanner
        tone="warning"
        title={translate(`errors.video.${errorCode}.title`)}
        message={translate(`errors.video.${errorCode}.hint`)}
      />
    );
  }
  const { width, height, codec, estimatedBytes } = plan;
  return (
    <ComparisonCard
      source={source}
      result={{ width, height, videoCodec: codec, sizeBytes: estimatedBytes }}
      isEstimate
    />
  );
}
