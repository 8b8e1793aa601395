import { Controller, Get, Header, Query } from "@nestjs/common";
import { ApiOkResponse, ApiOperation, ApiTags } from "@nestjs/swagger";
import { alertPageSchema } from "@palmrack/models";
import * as v from "valibot";
import { DeviceIdHash, RequireDevice } from "../device/device.guard";
import { AlertService } from "./alert.service";

const MAX_ALERT_ID = 2 ** 31 - 1;

const listQuerySchema = v.object({
	cursor: v.optional(
		v.pipe(v.string(), v.digits(), v.toNumber(), v.maxValue(MAX_ALERT_ID)),
		"0",
	),
});
type ListQuery = v.InferOutput<typeof listQuerySchema>;

@ApiTags("Alerts")
@Controller("v1/alerts")
@RequireDevice()
export class AlertController {
	constructor(private readonly alertService: AlertService) {}

	@Get()
	@Header("Cache-Control", "no-store")
	@ApiOperation({ summary: "List the device's alerts after a cursor" })
	@ApiOkResponse({ standardSchema: alertPageSchema })
	listAlerts(
		@DeviceIdHash() deviceIdHash: string,
		@Query({ schema: listQuerySchema }) { cursor }: ListQuery,
	) {
		return this.alertService.listAlerts(deviceIdHash, cursor);
	}
}
