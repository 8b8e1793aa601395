import {
	PayloadTooLargeException,
	StandardSchemaValidationPipe,
} from "@nestjs/common";
import type { NestExpressApplication } from "@nestjs/platform-express";
import type { ErrorRequestHandler } from "express";
import helmet from "helmet";
import type { Settings } from "./settings/settings";

const BODY_LIMIT = "1 MB";

const nameBodyLimit: ErrorRequestHandler = (
	error,
	_request,
	_response,
	next,
) => {
	const isTooLarge = error.type === "entity.too.large";
	next(
		isTooLarge
			? new PayloadTooLargeException(`The request body exceeds ${BODY_LIMIT}`)
			: error,
	);
};

export function applyPlugins(
	app: NestExpressApplication,
	settings: Settings,
): void {
	app.set("trust proxy", settings.trustedProxyCount);
	app.use(helmet());
	app.useBodyParser("json", { limit: BODY_LIMIT });
	app.use(nameBodyLimit);
	app.useGlobalPipes(new StandardSchemaValidationPipe());
}
