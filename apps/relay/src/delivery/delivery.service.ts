import {
	Injectable,
	Logger,
	type OnApplicationBootstrap,
} from "@nestjs/common";
import type { Alert } from "@palmrack/models";
import { delay } from "es-toolkit";
import type { Job, JobResult } from "pg-boss";
import { AlertService, type PendingAlert } from "../alert/alert.service";
import { DeviceService } from "../device/device.service";
import { PushService } from "../push/push.service";
import { PUSH_TIMEOUT_MS } from "../push/push-result";
import { QueueService } from "../queue/queue.service";
import { formatError } from "../utils/format-error";

const QUEUE_NAME = "deliver-alert";

const JOB_OPTIONS = {
	// Together the retries last slightly longer than PUSH_DEADLINE_MS.
	retryLimit: 20,
	retryDelay: 1,
	retryBackoff: true,
	retryDelayMax: 300,
	// After this time, another instance retries the job of one that died.
	expireInSeconds: (2 * PUSH_TIMEOUT_MS) / 1000,
	deleteAfterSeconds: 60 * 60,
};

const WORKER_OPTIONS = {
	// A slow push host delays one batch, while the other workers continue.
	localConcurrency: 4,
	batchSize: 100,
	burstWhenBatchFull: true,
	notifyPollingIntervalSeconds: 5,
	perJobResults: true,
} as const;

/** Under load, jobs accumulate during this pause, so a batch shares its queries among many alerts. */
const BATCH_PAUSE_MS = 100;

type DeliveryJob = Job<{ alertId: number }>;

/** Pushes each alert at least once. The phone replaces a repeated one, because it has the same id. */
@Injectable()
export class DeliveryService implements OnApplicationBootstrap {
	private readonly logger = new Logger(DeliveryService.name);

	constructor(
		private readonly queue: QueueService,
		private readonly alertService: AlertService,
		private readonly deviceService: DeviceService,
		private readonly pushService: PushService,
	) {}

	async onApplicationBootstrap(): Promise<void> {
		await this.queue.createQueue(QUEUE_NAME, { notify: true });
		await this.queue.work(QUEUE_NAME, WORKER_OPTIONS, (jobs: DeliveryJob[]) =>
			this.runJobs(jobs),
		);
	}

	async enqueueAlert(alertId: number): Promise<void> {
		await this.queue.send(QUEUE_NAME, { alertId }, JOB_OPTIONS);
	}

	private async runJobs(jobs: DeliveryJob[]): Promise<JobResult[]> {
		const failedIds = await this.deliverAlerts(
			jobs.map(({ data }) => data.alertId),
		);
		await delay(BATCH_PAUSE_MS);
		return jobs.map(({ id, data }) => ({
			id,
			status: failedIds.includes(data.alertId) ? "failed" : "completed",
		}));
	}

	/** Returns the ids of the alerts that need a retry. */
	private async deliverAlerts(alertIds: number[]): Promise<number[]> {
		const pendingAlerts = await this.alertService.findPendingAlerts(alertIds);
		const results = await Promise.all(
			pendingAlerts.map(async (pendingAlert) => ({
				alertId: Number(pendingAlert.alert.id),
				pushState: await this.deliverAlert(pendingAlert),
			})),
		);
		const getAlertIds = (pushState: Alert["pushState"]) =>
			results
				.filter((result) => result.pushState === pushState)
				.map(({ alertId }) => alertId);
		await this.alertService.setPushState(getAlertIds("pushed"), "pushed");
		await this.alertService.setPushState(getAlertIds("notPushed"), "notPushed");
		return getAlertIds("pending");
	}

	/** Returns the alert's next state, which is "pending" after a failure that can be retried. */
	private async deliverAlert({
		alert,
		deviceIdHash,
		token,
	}: PendingAlert): Promise<Alert["pushState"]> {
		if (!token) {
			return "notPushed";
		}
		try {
			const { outcome, description } = await this.pushService.pushAlert(
				token,
				alert,
			);
			if (outcome === "tokenExpired") {
				await this.deviceService.removeExpiredToken(deviceIdHash, token);
			}
			if (outcome === "refused") {
				this.logger.warn(
					`Push of alert ${alert.id} was refused: ${description}`,
				);
			}
			return outcome === "accepted" ? "pushed" : "notPushed";
		} catch (error) {
			this.logger.warn(
				`Push of alert ${alert.id} failed: ${formatError(error)}`,
			);
			return "pending";
		}
	}
}
