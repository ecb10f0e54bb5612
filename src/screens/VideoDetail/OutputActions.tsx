import Download from "lucide-react-native/icons/download";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Share from "lucide-react-native/icons/share";
import { StyleSheet, View } from "react-native";

import { AccessDeniedDialog } from "../../components/AccessDeniedDialog";
import { ActionButton } from "../../components/ActionButton";
import { ButtonRow } from "../../components/ButtonRow";
import { IconButton } from "../../components/IconButton";
import { ToneBanner } from "../../components/ToneBanner";
import { isSavable } from "../../domain/videoSelection";
import { useRuntime } from "../../hooks/useRuntime";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import type { VideoItem } from "../../types/video";
import { SavedIndicator } from "./SavedIndicator";
import { useSaveOutput } from "./useSaveOutput";

interface OutputActionsProps {
  video: VideoItem;
  onRetry: () => void;
}

export function OutputActions({ video, onRetry }: OutputActionsProps) {
  const { outputs } = useRuntime();
  const { translate } = useTranslator();
  const { isSaving, errorCode, saveOutput, dismissError } = useSaveOutput(
    video.id,
  );

  return (
    <>
      {errorCode !== null && errorCode !== "access_denied" && (
        <ToneBanner
          tone="error"
          title={translate("detail.saveFailed")}
          message={translate(`errors.save.${errorCode}`)}
        />
      )}
      <ButtonRow>
        <View style={styles.secondaryActions}>
          <IconButton
            variant="square"
            icon={RotateCw}
            accessibilityLabel={translate("common.retry")}
            isDisabled={isSaving}
            onPress={onRetry}
          />
          <ActionButton
            variant="secondary"
            icon={Share}
            label={translate("detail.share")}
            isDisabled={isSaving}
            onPress={() => outputs.shareVideo(video.id)}
            style={styles.share}
          />
        </View>
        {video.output?.isSaved ? (
          <SavedIndicator />
        ) : (
          <ActionButton
            // A copy that saves nothing can be saved, but is not suggested.
            variant={isSavable(video) ? "primary" : "secondary"}
            icon={Download}
            label={translate(isSaving ? "detail.saving" : "detail.save")}
            isLoading={isSaving}
            onPress={saveOutput}
          />
        )}
      </ButtonRow>
      <AccessDeniedDialog
        isVisible={errorCode === "access_denied"}
        operation="save"
        onDismiss={dismissError}
      />
    </>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: "row", gap: SPACING.sm },
  share: { flexGrow: 1, flexShrink: 1 },
});
