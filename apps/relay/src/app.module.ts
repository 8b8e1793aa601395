import { Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";
import { minutes, ThrottlerGuard, ThrottlerModule } from "@nestjs/throttler";
import { AlertModule } from "./alert/alert.module";
import { AppController } from "./app.controller";
import { DeviceModule } from "./device/device.module";
import { PrismaModule } from "./prisma/prisma.module";
import { SETTINGS, type Settings } from "./settings/settings";
import { SettingsModule } from "./settings/settings.module";
import { SubscriptionModule } from "./subscription/subscription.module";
import { WebhookModule } from "./webhook/webhook.module";

@Module({
	imports: [
		SettingsModule,
		PrismaModule,
		ThrottlerModule.forRootAsync({
			inject: [SETTINGS],
			useFactory: ({ rateLimitPerMinute }: Settings) => ({
				throttlers: [{ ttl: minutes(1), limit: rateLimitPerMinute }],
				errorMessage: `The rate limit is ${rateLimitPerMinute} requests per minute`,
			}),
		}),
		DeviceModule,
		SubscriptionModule,
		AlertModule,
		WebhookModule,
	],
	controllers: [AppController],
	providers: [{ provide: APP_GUARD, useClass: ThrottlerGuard }],
})
export class AppModule {}
