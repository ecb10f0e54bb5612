import pLimit from "p-limit";
import type { RunProgress } from "../../store/progressStore";
import type { BackgroundTaskContent } from "../../types/services";
import type { NotificationWorkflow } from "../notificationWorkflow";
import { getTranslator, type WorkflowContext } from "../workflowContext";

/** Android drops the updates of an app that posts several a second. */
const MIN_UPDATE_INTERVAL_MS = 1000;

export type RunEffects = ReturnType<typeof createRunEffects>;

/** What a run asks of the system: background time, an awake screen, and the closing notification. */
export function createRunEffects(
  context: WorkflowContext,
  notifications: NotificationWorkflow,
) {
  const { services, stores, recordWriter } = context;
  const { backgroundTask, device, logError } = services;
  // A run can end, and the next begin, while the system is still answering.
  const runInOrder = pLimit(1);
  let isTaskActive = false;
  let lastUpdateTimeMs = 0;

  function schedule(step: () => Promise<unknown>) {
    runInOrder(step).catch(logError);
  }

  function createContent(progress: RunProgress): BackgroundTaskContent {
    const { translate } = getTranslator(context);
    return {
      channelName: translate("notifications.channelProgress"),
      title: translate("notifications.progressTitle"),
      // The count is unknown while the run waits for loading videos.
      message:
        progress.totalCount === 0
          ? ""
          : translate("notifications.progressMessage", {
              finishedCount: progress.doneCount,
              totalCount: progress.totalCount,
            }),
      fraction: progress.fraction,
    };
  }

  async function startBackgroundTask() {
    if (!isTaskActive && stores.batch.getState().batch.state === "running") {
      const content = createContent(stores.progress.getState().runProgress);
      const backgroundMode = await backgroundTask.start(content);
      isTaskActive = true;
      stores.device.setState({ backgroundMode });
    }
  }

  async function stopBackgroundTask() {
    isTaskActive = false;
    stores.device.setState({ backgroundMode: null });
    await backgroundTask.stop();
  }

  stores.progress.subscribe(({ runProgress }) => {
    if (
      isTaskActive &&
      Date.now() - lastUpdateTimeMs >= MIN_UPDATE_INTERVAL_MS
    ) {
      lastUpdateTimeMs = Date.now();
      backgroundTask.update(createContent(runProgress));
    }
  });
  backgroundTask.addExpirationListener(() => {
    isTaskActive = false;
    stores.device.setState({ backgroundMode: "foregroundOnly" });
  });
  device.addForegroundListener((isForeground) => {
    if (isForeground) {
      schedule(startBackgroundTask);
    }
  });

  return {
    handleRunStart() {
      schedule(startBackgroundTask);
      schedule(() => device.setKeepAwake(true));
      void notifications.requestPermissionOnce();
    },

    handleRunEnd({ shouldNotify }: { shouldNotify: boolean }) {
      const { summary } = stores.summary.getState();
      if (shouldNotify) {
        if (device.isForeground()) {
          device.playHaptic(summary.failedCount > 0 ? "error" : "success");
        }
        schedule(() => notifications.sendRunSummary(summary));
      }
      // The system may suspend the process as soon as the task stops.
      schedule(recordWriter.flushRecords);
      schedule(stopBackgroundTask);
      schedule(() => device.setKeepAwake(false));
    },
  };
}
