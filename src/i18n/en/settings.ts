import type { NotificationPermission } from "../../types/services";

export const settings = {
  title: "Settings",
  getPro: "Get Slimreel Pro",
  getProDescription: "No limits, 4K, trim and color",
  proDescription: "Unlocked for life. Thank you!",
  general: "General",
  language: "Language",
  systemLanguage: "System default",
  notifications: "Notifications",
  notificationStatus: {
    granted: "Allowed",
    denied: "Off",
    undetermined: "Not asked yet",
  } satisfies Record<NotificationPermission, string>,
  notificationDescription: {
    granted: "Sent when a batch finishes",
    denied: "Turn on in your phone's settings",
    undetermined: "Tap to be told when a batch finishes",
  } satisfies Record<NotificationPermission, string>,
  storage: "Storage",
  deleteOutputs: "Delete outputs after saving",
  deleteOutputsDescription: "Removes the app's copy once it is in Photos",
  about: "About",
  version: "Version",
  privacy: "Privacy",
  privacyDescription: "No account, no ads, no data collected",
  privacyFacts: {
    onDevice: {
      title: "Videos stay on your phone",
      description: "Slimreel compresses them here and uploads nothing.",
    },
    noTracking: {
      title: "No data is collected",
      description:
        "There is no account, no tracking and no advertising. Your app store handles the Pro purchase.",
    },
    originals: {
      title: "Originals are never changed",
      description: "Slimreel works on its own copy of the videos you choose.",
    },
    location: {
      title: "You decide about location",
      description:
        "A compressed video keeps its location only when “Keep location” is on in Configure.",
    },
  },
};
