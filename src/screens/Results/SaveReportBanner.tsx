import { useState } from "react";
import { View } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { FileNameText } from "../../components/FileNameText";
import { ToneBanner } from "../../components/ToneBanner";
import { useTranslator } from "../../hooks/useTranslator";
import type { SaveAllReport } from "../../store/saveStore";

/** A full disk can fail thousands of saves, so they are listed a page at a time. */
const FAILURE_PAGE_SIZE = 10;

interface SaveReportBannerProps {
  report: SaveAllReport;
}

export function SaveReportBanner({
  report: { savedCount, totalCount, failures },
}: SaveReportBannerProps) {
  const { translate } = useTranslator();
  const [shownCount, setShownCount] = useState(FAILURE_PAGE_SIZE);

  if (failures.length === 0) {
    return (
      <ToneBanner
        tone="success"
        title={translate("results.saved", { count: savedCount })}
      />
    );
  }
  return (
    <ToneBanner
      tone={savedCount > 0 ? "warning" : "error"}
      title={translate("results.partlySaved", { savedCount, totalCount })}
    >
      {failures.slice(0, shownCount).map(({ videoId, name, errorCode }) => (
        <View key={videoId} testID="save-failure" accessible>
          <FileNameText variant="captionStrong">{name}</FileNameText>
          <AppText variant="caption">
            {translate(`errors.save.${errorCode}`)}
          </AppText>
        </View>
      ))}
      {failures.length > shownCount && (
        <ActionButton
          variant="text"
          isCompact
          label={translate("results.showMoreFailures")}
          onPress={() => setShownCount(shownCount + FAILURE_PAGE_SIZE)}
        />
      )}
    </ToneBanner>
  );
}
