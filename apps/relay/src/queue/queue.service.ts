import {
	type BeforeApplicationShutdown,
	Inject,
	Injectable,
	Logger,
	type OnApplicationShutdown,
	type OnModuleInit,
} from "@nestjs/common";
import { PgBoss } from "pg-boss";
import { SETTINGS, type Settings } from "../settings/settings";
import { formatError } from "../utils/format-error";

/** How often an instance looks for jobs that a dead instance left active. */
const SUPERVISE_INTERVAL_SECONDS = 5;

/** The job queue that all instances share through PostgreSQL. */
@Injectable()
export class QueueService
	extends PgBoss
	implements OnModuleInit, BeforeApplicationShutdown, OnApplicationShutdown
{
	constructor(@Inject(SETTINGS) settings: Settings) {
		super({
			connectionString: settings.databaseUrl,
			useListenNotify: true,
			superviseIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
			monitorIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
		});
		this.on("error", (error) =>
			Logger.error(formatError(error), QueueService.name),
		);
	}

	async onModuleInit(): Promise<void> {
		await this.start();
	}

	/** Waits for the active jobs, and keeps the connections for requests that still enqueue. */
	async beforeApplicationShutdown(): Promise<void> {
		await this.stop({ close: false });
	}

	async onApplicationShutdown(): Promise<void> {
		await this.stop();
	}
}
