import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useBatch } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import type { SourceKind } from "../../types/video";
import { EmptyIllustration } from "./EmptyIllustration";
import { ImportingCard } from "./ImportingCard";

interface EmptyListProps {
  onSelectSource: (sourceKind: SourceKind) => void;
}

export function EmptyList({ onSelectSource }: EmptyListProps) {
  const { translate } = useTranslator();
  const { isShort } = useCompactLayout();
  const isImporting = useBatch((state) => state.isImporting);

  return (
    <>
      <EmptyState
        illustration={<EmptyIllustration height={isShort ? 96 : 170} />}
        title={translate("home.empty.title")}
        message={translate("home.empty.message")}
      >
        {isImporting ? (
          <ImportingCard />
        ) : (
          <>
            <ActionButton
              icon={Images}
              label={translate("home.empty.photos")}
              onPress={() => onSelectSource("photos")}
            />
            <ActionButton
              variant="secondary"
              icon={FolderOpen}
              label={translate("home.empty.files")}
              onPress={() => onSelectSource("files")}
            />
          </>
        )}
      </EmptyState>
      <View style={styles.privacy}>
        <AppIcon icon={ShieldCheck} color="success" size={16} />
        <AppText variant="caption" color="textSecondary">
          {translate("home.empty.privacy")}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
});
