import { split } from "shlex";
import { expect, it, vi } from "vitest";
import { ServiceError } from "../../src/service-error";
import { createDockerOperations } from "../../src/ssh/host/docker";
import type { ScriptRunner } from "../../src/ssh/script-runner";

const CONTAINER_ID = "a1".repeat(32);

function createDocker(stdout = "") {
	const scripts = {
		read: vi.fn<ScriptRunner["read"]>(async () => stdout),
		write: vi.fn<ScriptRunner["write"]>(async () => ""),
	};
	const getWrittenArguments = () =>
		split(scripts.write.mock.lastCall?.[0] ?? "");
	return {
		docker: createDockerOperations(scripts),
		scripts,
		getWrittenArguments,
	};
}

it.each([
	["Up 3 days (healthy)", "running"],
	["Up 2 hours (Paused)", "paused"],
	["Restarting (1) 4 seconds ago", "restarting"],
	["Exited (137) 5 minutes ago", "stopped"],
	["Created", "stopped"],
])("maps the status %s to %s", async (statusText, state) => {
	const { docker } = createDocker(
		`${CONTAINER_ID}|plex|plex:latest|${statusText}\n`,
	);

	const { items } = await docker.listItems();

	expect(items).toMatchObject([{ name: "plex", state }]);
});

it.each([
	{ failure: { reason: "unsupported" }, cause: "disabled" },
	{
		failure: { detail: "Cannot connect to the Docker daemon" },
		cause: "disabled",
	},
	{ failure: { reason: "permissionDenied" }, cause: "forbidden" },
] as const)(
	"lists Docker as $cause after $failure",
	async ({ failure, cause }) => {
		const { docker, scripts } = createDocker();
		scripts.read.mockRejectedValue(new ServiceError("rejected", failure));

		const { unavailableTypes } = await docker.listItems();

		expect(unavailableTypes).toEqual([{ type: "container", cause }]);
	},
);

it("starts a paused container by unpausing it", async () => {
	const { docker, getWrittenArguments } = createDocker();

	await docker.startItem({
		id: CONTAINER_ID,
		type: "container",
		state: "paused",
	});

	expect(getWrittenArguments()).toEqual(["docker", "unpause", CONTAINER_ID]);
});

it("passes an id with shell syntax as one argument", async () => {
	const { docker, getWrittenArguments } = createDocker();
	const id = `it's $(id) & "more"`;

	await docker.stopItem({ id, type: "container", state: "running" });

	expect(getWrittenArguments()).toEqual(["docker", "stop", id]);
});

it("splits a log line into its time and message", async () => {
	const { docker } = createDocker(
		"2026-06-07T01:02:03.456789012Z Server started\r\n",
	);

	const { items } = await docker.listLogLines(CONTAINER_ID);

	expect(items).toEqual([
		{
			message: "Server started",
			loggedAt: Date.parse("2026-06-07T01:02:03.456Z"),
		},
	]);
});
