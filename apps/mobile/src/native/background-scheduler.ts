import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { BackgroundScheduler } from "../dependencies";

const TASK_NAME = "background-refresh";
/** The shortest interval that Android permits. The default is at least 12 hours. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundScheduler: BackgroundScheduler = {
	schedulePeriodicTask(task) {
		defineTask(TASK_NAME, async () => {
			await task();
			return BackgroundTaskResult.Success;
		});
		return registerTaskAsync(TASK_NAME, {
			minimumInterval: MINIMUM_INTERVAL_MINUTES,
		});
	},
};
