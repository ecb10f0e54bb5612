import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppDialog } from "../../components/AppDialog";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppTheme } from "../../theme/themes";
import { RADIUS, SPACING } from "../../theme/tokens";
import type { SourceKind } from "../../types/video";

const SOURCES = [
  { sourceKind: "photos", icon: Images },
  { sourceKind: "files", icon: FolderOpen },
] as const;

interface AddMenuProps {
  isVisible: boolean;
  onSelectSource: (sourceKind: SourceKind) => void;
  onDismiss: () => void;
}

export function AddMenu({ onSelectSource, ...dialogProps }: AddMenuProps) {
  const { palette } = useAppTheme();
  const { translate } = useTranslator();

  return (
    <AppDialog
      {...dialogProps}
      title={translate("home.addMenu.title")}
      isAtBottom
    >
      <View style={styles.items}>
        {SOURCES.map(({ sourceKind, icon }) => (
          <TouchableRipple
            key={sourceKind}
            role="button"
            aria-label={translate(`home.addMenu.${sourceKind}.title`)}
            accessibilityHint={translate(
              `home.addMenu.${sourceKind}.description`,
            )}
            onPress={() => onSelectSource(sourceKind)}
            borderless
            style={[styles.item, { borderColor: palette.outline }]}
          >
            <View style={styles.itemContent}>
              <IconTile icon={icon} />
              <View style={styles.itemText}>
                <AppText variant="bodyStrong">
                  {translate(`home.addMenu.${sourceKind}.title`)}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {translate(`home.addMenu.${sourceKind}.description`)}
                </AppText>
              </View>
            </View>
          </TouchableRipple>
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  items: { gap: SPACING.sm },
  item: { padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.control },
  itemContent: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  itemText: { flex: 1 },
});
