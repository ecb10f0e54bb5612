import type { BatchSummary } from "../domain/batchSummary";
import { getTranslator, type WorkflowContext } from "./workflowContext";

const REPORTED_COUNTS = ["doneCount", "failedCount", "cancelledCount"] as const;

export type NotificationWorkflow = ReturnType<
  typeof createNotificationWorkflow
>;

export function createNotificationWorkflow(context: WorkflowContext) {
  const { services, stores } = context;
  const { notifications, logError } = services;

  async function refreshPermission() {
    const notificationPermission = await notifications.getPermission();
    stores.device.setState({ notificationPermission });
    return notificationPermission;
  }

  async function requestUndeterminedPermission() {
    if ((await refreshPermission()) === "undetermined") {
      const notificationPermission = await notifications.requestPermission(
        getTranslator(context).translate("notifications.channelResults"),
      );
      stores.device.setState({ notificationPermission });
    }
  }

  return {
    refreshPermission,

    /** Shows the system prompt, unless the user has answered it before. */
    requestPermissionOnce: () =>
      requestUndeterminedPermission().catch(logError),

    async sendRunSummary(summary: BatchSummary) {
      if ((await refreshPermission()) !== "granted") {
        return;
      }
      const { translate } = getTranslator(context);
      await notifications.send({
        channelName: translate("notifications.channelResults"),
        title: translate("notifications.finishedTitle"),
        message: REPORTED_COUNTS.filter((key) => summary[key] > 0)
          .map((key) =>
            translate(`notifications.${key}`, { count: summary[key] }),
          )
          .join(translate("notifications.separator")),
      });
    },
  };
}
