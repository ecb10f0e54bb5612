import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { ActionButton } from "../../components/ActionButton";
import { AppDialog } from "../../components/AppDialog";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppTheme } from "../../theme/themes";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/tokens";
import { LANGUAGES, type Language } from "../../types/preferences";
import { getLanguageName } from "./languageNames";

interface LanguageDialogProps {
  isVisible: boolean;
  /** Null follows the system. */
  selectedLanguage: Language | null;
  onSelect: (language: Language | null) => void;
  onDismiss: () => void;
}

export function LanguageDialog({
  isVisible,
  selectedLanguage,
  onSelect,
  onDismiss,
}: LanguageDialogProps) {
  const { palette } = useAppTheme();
  const { translate } = useTranslator();

  return (
    <AppDialog
      isVisible={isVisible}
      title={translate("settings.language")}
      onDismiss={onDismiss}
    >
      <View role="radiogroup" style={styles.list}>
        {[null, ...LANGUAGES].map((language) => {
          const isSelected = language === selectedLanguage;
          return (
            <TouchableRipple
              key={language ?? "system"}
              role="radio"
              aria-checked={isSelected}
              accessibilityLanguage={language ?? undefined}
              borderless
              onPress={() => onSelect(language)}
              style={[
                styles.option,
                isSelected && { backgroundColor: palette.primaryContainer },
              ]}
            >
              <View style={styles.optionContent}>
                <AppText
                  variant={isSelected ? "bodyStrong" : "body"}
                  color={isSelected ? "primary" : "text"}
                >
                  {getLanguageName(language, translate)}
                </AppText>
                {isSelected && <AppIcon icon={Check} color="primary" />}
              </View>
            </TouchableRipple>
          );
        })}
      </View>
      <ActionButton
        variant="secondary"
        label={translate("common.cancel")}
        onPress={onDismiss}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -SPACING.sm },
  option: { borderRadius: RADIUS.control },
  optionContent: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
