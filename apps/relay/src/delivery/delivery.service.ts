import {
	Injectable,
	Logger,
	type OnApplicationBootstrap,
} from "@nestjs/common";
import { keyBy } from "es-toolkit";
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
	batchSize: 50,
	burstWhenBatchFull: true,
	notifyPollingIntervalSeconds: 5,
	perJobResults: true,
} as const;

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
		const pendingAlerts = await this.alertService.findPendingAlerts(
			jobs.map(({ data }) => data.alertId),
		);
		const pendingAlertsById = keyBy(pendingAlerts, ({ alert }) => alert.id);
		return Promise.all(
			jobs.map((job) => this.runJob(job, pendingAlertsById[job.data.alertId])),
		);
	}

	private async runJob(
		{ id, data }: DeliveryJob,
		pendingAlert: PendingAlert | undefined,
	): Promise<JobResult> {
		try {
			if (pendingAlert) {
				await this.deliverAlert(pendingAlert);
			}
			return { id, status: "completed" };
		} catch (error) {
			this.logger.warn(
				`Push of alert ${data.alertId} failed: ${formatError(error)}`,
			);
			return { id, status: "failed" };
		}
	}

	private async deliverAlert({
		alert,
		deviceIdHash,
		token,
	}: PendingAlert): Promise<void> {
		if (!token) {
			return this.alertService.setPushState(alert.id, "notPushed");
		}
		const { outcome, description } = await this.pushService.pushAlert(
			token,
			alert,
		);
		if (outcome === "tokenExpired") {
			await this.deviceService.removeExpiredToken(deviceIdHash, token);
		}
		if (outcome === "refused") {
			this.logger.warn(`Push of alert ${alert.id} was refused: ${description}`);
		}
		await this.alertService.setPushState(
			alert.id,
			outcome === "accepted" ? "pushed" : "notPushed",
		);
	}
}
