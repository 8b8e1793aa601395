import { Injectable, type OnApplicationBootstrap } from "@nestjs/common";
import { QueueService } from "../queue/queue.service";
import { AlertService } from "./alert.service";

const QUEUE_NAME = "delete-expired-alerts";
const HOURLY_CRON = "0 * * * *";
const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** Deletes expired alerts at start-up and every hour. */
@Injectable()
export class RetentionService implements OnApplicationBootstrap {
	constructor(
		private readonly queue: QueueService,
		private readonly alertService: AlertService,
	) {}

	async onApplicationBootstrap(): Promise<void> {
		await this.deleteExpiredAlerts();
		await this.queue.createQueue(QUEUE_NAME, { notify: true });
		await this.queue.schedule(QUEUE_NAME, HOURLY_CRON);
		await this.queue.work(QUEUE_NAME, () => this.deleteExpiredAlerts());
	}

	private deleteExpiredAlerts(): Promise<void> {
		return this.alertService.deleteAlertsBefore(
			new Date(Date.now() - RETENTION_MS),
		);
	}
}
