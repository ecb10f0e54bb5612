import type { NotificationPermission } from "../../../src/types/services";
import type { Scenario } from "../createScenarioContext";

function createSettingsScenario(
  permission: NotificationPermission,
  isPro = false,
): Scenario {
  return async ({ launch, press, run }) => {
    await launch({ isPro });
    await run((app, permission) => {
      app.services.notifications.permission = permission;
      return app.runtime.notifications.refreshPermission();
    }, permission);
    await press("home.openSettings");
  };
}

const openSettings = createSettingsScenario("granted");

export const settings: Record<string, Scenario> = {
  freeNotificationsAllowed: openSettings,
  notificationsDenied: createSettingsScenario("denied"),
  notificationsNotAsked: createSettingsScenario("undetermined"),
  pro: createSettingsScenario("granted", true),

  async languageList(context) {
    await openSettings(context);
    await context.press("settings.language");
  },

  async about(context) {
    await openSettings(context);
    await context.press("settings.privacy");
  },
};
