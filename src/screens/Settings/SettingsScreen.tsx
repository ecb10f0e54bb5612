import Bell from "lucide-react-native/icons/bell";
import Bookmark from "lucide-react-native/icons/bookmark";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet } from "react-native";

import { AppIcon } from "../../components/AppIcon";
import { Badge } from "../../components/Badge";
import { HeaderBar } from "../../components/HeaderBar";
import { Logo } from "../../components/Logo";
import { ProBadge } from "../../components/ProBadge";
import { ScreenFrame } from "../../components/ScreenFrame";
import { SwitchRow } from "../../components/SwitchRow";
import { useTranslator } from "../../hooks/useTranslator";
import type { Tone } from "../../theme/palettes";
import { SPACING } from "../../theme/tokens";
import type { NotificationPermission } from "../../types/services";
import { LanguageDialog } from "./LanguageDialog";
import { getLanguageName } from "./languageNames";
import { PrivacyDialog } from "./PrivacyDialog";
import { SettingsGroup } from "./SettingsGroup";
import { SettingsRow } from "./SettingsRow";
import { useSettings } from "./useSettings";

const PERMISSION_TONES: Record<NotificationPermission, Tone> = {
  granted: "success",
  denied: "error",
  undetermined: "neutral",
};

export function SettingsScreen() {
  const { translate } = useTranslator();
  const { isPro, preferences, notificationPermission, ...settings } =
    useSettings();

  return (
    <ScreenFrame header={<HeaderBar title={translate("settings.title")} />}>
      <SettingsGroup>
        <SettingsRow
          leading={<Logo size={44} />}
          label={translate(isPro ? "upgrade.title" : "settings.getPro")}
          isLabelStrong
          description={translate(
            isPro ? "settings.proDescription" : "settings.getProDescription",
          )}
          onPress={settings.openUpgrade}
        />
      </SettingsGroup>

      <SettingsGroup label={translate("settings.general")}>
        <SettingsRow
          leading={<AppIcon icon={Languages} color="primary" />}
          label={translate("settings.language")}
          value={getLanguageName(preferences.language, translate)}
          onPress={() => settings.setOpenDialog("language")}
        />
        <SettingsRow
          leading={<AppIcon icon={Bell} color="primary" />}
          label={translate("settings.notifications")}
          description={translate(
            `settings.notificationDescription.${notificationPermission}`,
          )}
          badge={
            <Badge
              tone={PERMISSION_TONES[notificationPermission]}
              label={translate(
                `settings.notificationStatus.${notificationPermission}`,
              )}
            />
          }
          onPress={settings.changeNotificationPermission}
        />
        <SettingsRow
          leading={<AppIcon icon={Bookmark} color="primary" />}
          label={translate("presets.title")}
          badge={!isPro && <ProBadge />}
          onPress={settings.openPresets}
        />
      </SettingsGroup>

      <SettingsGroup label={translate("settings.storage")}>
        <SwitchRow
          icon={Trash}
          label={translate("settings.deleteOutputs")}
          description={translate("settings.deleteOutputsDescription")}
          isOn={preferences.deleteOutputAfterSave}
          onChange={settings.setDeleteOutputAfterSave}
          style={styles.switchRow}
        />
      </SettingsGroup>

      <SettingsGroup label={translate("settings.about")}>
        <SettingsRow
          leading={<AppIcon icon={ShieldCheck} color="primary" />}
          label={translate("settings.privacy")}
          description={translate("settings.privacyDescription")}
          onPress={() => settings.setOpenDialog("privacy")}
        />
        <SettingsRow
          leading={<AppIcon icon={Info} color="primary" />}
          label={translate("settings.version")}
          value={settings.appVersion}
        />
      </SettingsGroup>

      <LanguageDialog
        isVisible={settings.openDialog === "language"}
        selectedLanguage={preferences.language}
        onSelect={settings.selectLanguage}
        onDismiss={() => settings.setOpenDialog(null)}
      />
      <PrivacyDialog
        isVisible={settings.openDialog === "privacy"}
        onDismiss={() => settings.setOpenDialog(null)}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
