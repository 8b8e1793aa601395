import { Module } from "@nestjs/common";
import { PushModule } from "../push/push.module";
import { DeviceController } from "./device.controller";
import { DeviceService } from "./device.service";

@Module({
	imports: [PushModule],
	controllers: [DeviceController],
	providers: [DeviceService],
	exports: [DeviceService],
})
export class DeviceModule {}
