import {
	Inject,
	Injectable,
	type OnApplicationShutdown,
	type OnModuleInit,
} from "@nestjs/common";
import postgres, { type PostgresClient } from "@prisma/orm-postgres/runtime";
import { contractFromJson } from "@prisma/orm-postgres/static";
import { SETTINGS, type Settings } from "../settings/settings";
import type { Contract } from "./contract.d";
import contractJson from "./contract.json" with { type: "json" };

const CONNECTION_TIMEOUT_MS = 8_000;

@Injectable()
export class PrismaService implements OnModuleInit, OnApplicationShutdown {
	readonly client: PostgresClient<Contract>;

	constructor(@Inject(SETTINGS) settings: Settings) {
		this.client = postgres({
			contract: contractFromJson<Contract>(contractJson),
			url: settings.databaseUrl,
			poolOptions: { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
		});
	}

	get models() {
		return this.client.orm.public;
	}

	/** Rejects unless the database is reachable and migrated. */
	async checkDatabase(): Promise<void> {
		await this.models.Device.select("idHash").first();
	}

	async onModuleInit(): Promise<void> {
		await this.checkDatabase().catch((cause) => {
			throw new Error(
				"DATABASE_URL must name a reachable database with the migrations applied",
				{ cause },
			);
		});
	}

	async onApplicationShutdown(): Promise<void> {
		await this.client.close();
	}
}
