import { useState } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useRuntime } from "../../hooks/useRuntime";
import { useDevice, useIsPro, usePreferences } from "../../hooks/useStores";
import type { Language } from "../../types/preferences";

export function useSettings() {
  const navigation = useAppNavigation();
  const { notifications, services } = useRuntime();
  const isPro = useIsPro();
  const preferences = usePreferences((state) => state.preferences);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const notificationPermission = useDevice(
    (state) => state.notificationPermission,
  );
  const [openDialog, setOpenDialog] = useState<"language" | "privacy" | null>(
    null,
  );

  return {
    isPro,
    preferences,
    notificationPermission,
    appVersion: services.device.appVersion,
    openDialog,
    setOpenDialog,
    openUpgrade: () => navigation.navigate("Upgrade"),
    openPresets: () => navigation.navigate(isPro ? "Presets" : "Upgrade"),

    selectLanguage(language: Language | null) {
      setOpenDialog(null);
      updatePreferences({ language });
    },

    setDeleteOutputAfterSave: (deleteOutputAfterSave: boolean) =>
      updatePreferences({ deleteOutputAfterSave }),

    /** The system prompts only once; after that, only its settings change the answer. */
    changeNotificationPermission() {
      if (notificationPermission === "undetermined") {
        void notifications.requestPermissionOnce();
      } else {
        services.device.openSystemSettings().catch(services.logError);
      }
    },
  };
}
