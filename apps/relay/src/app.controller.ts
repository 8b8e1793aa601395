import {
	Controller,
	Get,
	Inject,
	ServiceUnavailableException,
} from "@nestjs/common";
import { ApiOkResponse, ApiOperation, ApiTags } from "@nestjs/swagger";
import { type RelayInfo, relayInfoSchema } from "@palmrack/models";
import { PrismaService } from "./prisma/prisma.service";
import { SETTINGS, type Settings } from "./settings/settings";

@ApiTags("Relay")
@Controller()
export class AppController {
	constructor(
		@Inject(SETTINGS) private readonly settings: Settings,
		private readonly prisma: PrismaService,
	) {}

	@Get("health")
	@ApiOperation({ summary: "Check that the relay can query its database" })
	async checkHealth() {
		await this.prisma.checkDatabase().catch(() => {
			throw new ServiceUnavailableException("The database is unreachable");
		});
		return { status: "ok" };
	}

	@Get("v1/info")
	@ApiOperation({ summary: "Get what a device needs before it registers" })
	@ApiOkResponse({ standardSchema: relayInfoSchema })
	getInfo(): RelayInfo {
		return {
			vapidPublicKey: this.settings.vapid.publicKey,
			hasApnsKey: this.settings.apns !== undefined,
		};
	}
}
