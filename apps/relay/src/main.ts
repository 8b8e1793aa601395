import { Logger } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { AppModule } from "./app.module";
import { applyPlugins } from "./app.plugins";
import { SETTINGS, type Settings } from "./settings/settings";
import { setUpSwagger } from "./swagger";
import { formatError } from "./utils/format-error";

try {
	const app = await NestFactory.create<NestExpressApplication>(AppModule, {
		bodyParser: false,
	});
	const settings = app.get<Settings>(SETTINGS);
	applyPlugins(app, settings);
	setUpSwagger(app);
	app.enableShutdownHooks(["SIGINT", "SIGTERM"], { useProcessExit: true });
	await app.listen(settings.port, settings.host);
	Logger.log(`Listening on ${await app.getUrl()}`, "Relay");
} catch (error) {
	Logger.fatal(formatError(error), "Relay");
	process.exit(1);
}
