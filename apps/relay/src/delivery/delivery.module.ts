import { Module } from "@nestjs/common";
import { AlertModule } from "../alert/alert.module";
import { DeviceModule } from "../device/device.module";
import { PushModule } from "../push/push.module";
import { QueueModule } from "../queue/queue.module";
import { DeliveryService } from "./delivery.service";

@Module({
	imports: [AlertModule, DeviceModule, PushModule, QueueModule],
	providers: [DeliveryService],
	exports: [DeliveryService],
})
export class DeliveryModule {}
