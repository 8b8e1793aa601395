import { expect, it } from "vitest";
import { createStandIns } from "../../../dev/stand-ins";
import {
	getQueryKey,
	getQueryOptions,
	updateResourceData,
} from "../src/queries/resource";
import { createRuntime } from "../src/runtime/app-runtime";

it("keeps an edit that is made while an older response is in flight", async () => {
	const runtime = createRuntime(createStandIns());
	const response = Promise.withResolvers();
	const resource = {
		connectionId: "radarr",
		key: ["titles"],
		refresh: "library",
		fetch: () => response.promise,
	};
	const pendingFetch = runtime.queryClient.fetchQuery(
		getQueryOptions(runtime, resource),
	);

	updateResourceData(runtime, resource, (titles) =>
		titles.filter((title) => title !== "Deleted"),
	);
	response.resolve(["Kept", "Deleted"]);
	await pendingFetch;

	expect(runtime.queryClient.getQueryData(getQueryKey(resource))).toEqual([
		"Kept",
	]);
});
