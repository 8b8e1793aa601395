import { Module } from "@nestjs/common";
import { DeviceModule } from "../device/device.module";
import { QueueModule } from "../queue/queue.module";
import { AlertController } from "./alert.controller";
import { AlertService } from "./alert.service";
import { RetentionService } from "./retention.service";

@Module({
	imports: [DeviceModule, QueueModule],
	controllers: [AlertController],
	providers: [AlertService, RetentionService],
	exports: [AlertService],
})
export class AlertModule {}
