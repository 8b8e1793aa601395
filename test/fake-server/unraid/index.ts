import { Router } from "express";
import { executeSync, getOperationAST, parse, validate } from "graphql";
import type { FakeLogin, FakeService } from "../fake-service";
import { advanceParityCheck } from "./array-resolvers";
import { createMutationRoot, createQueryRoot } from "./root-resolvers";
import { getSchema } from "./schema";
import { createUnraidState, type UnraidState } from "./state";

export function createUnraidFake(
	{ secret }: FakeLogin,
	{ apiVersion = "4.37.19+2729019e" } = {},
): FakeService<UnraidState> {
	const state = createUnraidState(apiVersion);
	const router = Router();
	router.post("/graphql", (request, response) => {
		const schema = getSchema(state.apiVersion);
		const document = parse(request.body.query);
		// As upstream, validation precedes authentication, and a wrong key is an HTTP 200.
		const validationErrors = validate(schema, document);
		if (validationErrors.length > 0) {
			response.status(400).json({
				errors: validationErrors.map(({ message }) => ({
					message,
					extensions: { code: "GRAPHQL_VALIDATION_FAILED" },
				})),
			});
			return;
		}
		if (request.get("x-api-key") !== secret) {
			response.json({
				errors: [
					{
						message: "API key validation failed",
						extensions: { code: "UNAUTHENTICATED" },
					},
				],
				data: null,
			});
			return;
		}
		const isMutation = getOperationAST(document)?.operation === "mutation";
		response.json(
			executeSync({
				schema,
				document,
				rootValue: isMutation
					? createMutationRoot(state)
					: createQueryRoot(state),
				variableValues: request.body.variables,
			}),
		);
	});
	return {
		kind: "unraid",
		credentials: { authType: "apiKey", apiKey: secret },
		state,
		router,
		advanceTime(elapsedSeconds) {
			state.elapsedSeconds += elapsedSeconds;
			advanceParityCheck(state, elapsedSeconds);
		},
	};
}
