import type { INestApplication } from "@nestjs/common";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import { toJsonSchema } from "@valibot/to-json-schema";
import type { GenericSchema } from "valibot";

/** Serves Swagger UI at /docs and the OpenAPI description at /docs-json. */
export function setUpSwagger(app: INestApplication): void {
	const config = new DocumentBuilder()
		.setTitle("Palmrack relay")
		.setDescription(
			"Turns webhooks from home-lab services into push notifications.",
		)
		.setVersion("1")
		.addBearerAuth({ type: "http", bearerFormat: "relayDeviceId" })
		.build();
	const document = SwaggerModule.createDocument(app, config, {
		standardSchemaConverter: (schema, { schemaType }) => ({
			schema: toJsonSchema(schema as GenericSchema, {
				target: "openapi-3.0",
				typeMode: schemaType,
			}),
		}),
	});
	SwaggerModule.setup("docs", app, document);
}
