import type { NasCapability } from "@palmrack/api";
import { uniq } from "es-toolkit";
import {
	buildSchema,
	type GraphQLSchema,
	parse,
	TypeInfo,
	validate,
	visit,
	visitWithTypeInfo,
} from "graphql";
import { describe, expect, it } from "vitest";
import {
	connectToUnraid,
	getByName,
	getGraphqlDocuments,
} from "../support/server-clients";
import { CELLULAR_NETWORK, createTestClient } from "../support/test-client";
import { readSpecFile } from "./api-description";

/** Calls each operation, for each state that selects another document. */
async function callEveryOperation({
	compute,
	...nas
}: NasCapability): Promise<void> {
	const { items } = await compute.listItems();
	const container = getByName(items, "jellyfin");
	const vm = getByName(items, "Home Assistant");
	// An operation that the version lacks rejects before it sends its document.
	await Promise.allSettled([
		nas.getHost(),
		nas.getVitals(),
		nas.getArray(),
		nas.listDisks(),
		nas.listShares(),
		nas.listWarnings(),
		nas.dismissWarning("id"),
		nas.listParityChecks(),
		nas.startParityCheck(),
		nas.pauseParityCheck(),
		nas.resumeParityCheck(),
		nas.cancelParityCheck(),
		compute.listLogLines(container.id),
		...[container, vm].flatMap((item) => [
			compute.stopItem(item),
			compute.restartItem(item),
			compute.startItem({ ...item, state: "stopped" }),
			compute.startItem({ ...item, state: "paused" }),
			compute.startItem({ ...item, state: "crashed" }),
		]),
	]);
}

async function recordDocuments(apiVersion: string): Promise<string[]> {
	const { nas, server } = await connectToUnraid(apiVersion);
	// Off the home network, the probe includes the identity request.
	await createTestClient(server, {
		getNetworkState: async () => CELLULAR_NETWORK,
	}).getStatus();
	await callEveryOperation(nas);
	return uniq(getGraphqlDocuments(server.requests));
}

/** Returns each selected field as "Type.field". */
function listSelectedFields(schema: GraphQLSchema, document: string): string[] {
	const typeInfo = new TypeInfo(schema);
	const fields: string[] = [];
	visit(
		parse(document),
		visitWithTypeInfo(typeInfo, {
			Field({ name }) {
				fields.push(`${typeInfo.getParentType()}.${name.value}`);
			},
		}),
	);
	return fields;
}

describe.each([
	{
		apiVersion: "4.25.3",
		fileName: "unraid-4.25.3.graphql",
		documentCount: 20,
	},
	{ apiVersion: "4.37.19", fileName: "unraid.graphql", documentCount: 25 },
])(
	"the documents sent to Unraid API $apiVersion",
	({ apiVersion, fileName, documentCount }) => {
		const schema = buildSchema(readSpecFile(fileName), { assumeValid: true });

		it("validate against its schema", async () => {
			const documents = await recordDocuments(apiVersion);

			const errors = documents.flatMap((document) =>
				validate(schema, parse(document)),
			);

			expect(documents).toHaveLength(documentCount);
			expect(errors).toEqual([]);
		});

		it.each([
			["Query.disks", "spins up drives"],
			["Query.disk", "spins up a drive"],
			["Metrics.temperature", "spins up drives"],
			["Share.id", "is null for a disk share"],
			["Vars.mdResync", "overflows Int"],
			["Vars.mdResyncSize", "overflows Int"],
		])("omit %s, which %s", async (field) => {
			const documents = await recordDocuments(apiVersion);

			const fields = documents.flatMap((document) =>
				listSelectedFields(schema, document),
			);

			expect(fields).not.toContain(field);
		});
	},
);
