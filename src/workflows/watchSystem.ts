import type { NotificationWorkflow } from "./notificationWorkflow";
import type { PurchaseWorkflow } from "./purchaseWorkflow";
import type { WorkflowContext } from "./workflowContext";

/** Synchronizes the stores with the system state that can change outside the app. */
export function watchSystem(
  { services, stores, recordWriter }: WorkflowContext,
  purchases: PurchaseWorkflow,
  notifications: NotificationWorkflow,
): void {
  const { device, logError } = services;

  function setLowPowerMode(isLowPowerMode: boolean) {
    stores.device.setState({ isLowPowerMode });
  }

  function refreshSystemState() {
    stores.device.setState({ locales: device.getLocales() });
    device.isLowPowerMode().then(setLowPowerMode, logError);
    notifications.refreshPermission().catch(logError);
    purchases.refreshEntitlement().catch(logError);
  }

  refreshSystemState();
  device.addForegroundListener((isForeground) => {
    // Retries a rejected write, since the process may end in the background.
    void recordWriter.flushRecords();
    if (isForeground) {
      refreshSystemState();
    }
  });
  device.addLowPowerListener(setLowPowerMode);
  services.billing.addOwnershipListener(purchases.applyOwnership);
  services.notifications.addOpenListener(() =>
    stores.batch.getState().setResultsRequest("notificationOpened"),
  );
}
