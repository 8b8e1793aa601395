import { Global, Module } from "@nestjs/common";
import { parseSettings, SETTINGS } from "./settings";

@Global()
@Module({
	providers: [
		{ provide: SETTINGS, useFactory: () => parseSettings(process.env) },
	],
	exports: [SETTINGS],
})
export class SettingsModule {}
