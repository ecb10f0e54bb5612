import type {
  NotificationPermission,
  Notifications,
} from "../../src/types/services";

export function createFakeNotifications() {
  const openListeners: (() => void)[] = [];

  const controls = {
    permission: "undetermined" as NotificationPermission,
    /** What the user answers to the system prompt. */
    promptAnswer: "granted" as NotificationPermission,
    promptCount: 0,
    sent: [] as { title: string; message: string }[],
    openNotification: () => openListeners.forEach((listener) => listener()),
  };

  const notifications: Notifications = {
    getPermission: async () => controls.permission,
    async requestPermission() {
      controls.promptCount += 1;
      controls.permission = controls.promptAnswer;
      return controls.permission;
    },
    async send({ title, message }) {
      controls.sent.push({ title, message });
    },
    addOpenListener: (listener) => openListeners.push(listener),
  };

  return Object.assign(controls, notifications);
}
