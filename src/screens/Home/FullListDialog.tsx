import Crown from "lucide-react-native/icons/crown";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { AppDialog } from "../../components/AppDialog";
import { FREE_VIDEO_LIMIT } from "../../domain/tierLimits";
import { useCanClearList } from "../../hooks/useCanClearList";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";

interface FullListDialogProps {
  isVisible: boolean;
  onUpgrade: () => void;
  onNewBatch: () => void;
  onDismiss: () => void;
}

export function FullListDialog({
  isVisible,
  onUpgrade,
  onNewBatch,
  onDismiss,
}: FullListDialogProps) {
  const { translate } = useTranslator();
  const canClearList = useCanClearList();

  return (
    <AppDialog
      isVisible={isVisible}
      title={translate("home.fullList.title")}
      message={translate(
        canClearList
          ? "home.fullList.message"
          : "home.fullList.messageWhileRunning",
        { limit: FREE_VIDEO_LIMIT },
      )}
      onDismiss={onDismiss}
    >
      <View style={styles.buttons}>
        <ActionButton
          icon={Crown}
          label={translate("common.goPro")}
          onPress={onUpgrade}
        />
        {canClearList && (
          <ActionButton
            variant="secondary"
            label={translate("home.fullList.newBatch")}
            onPress={onNewBatch}
          />
        )}
        <ActionButton
          variant="text"
          label={translate("common.notNow")}
          onPress={onDismiss}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
