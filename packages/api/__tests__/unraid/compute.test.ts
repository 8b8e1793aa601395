import { describe, expect, it } from "vitest";
import {
	createContainer,
	createVm,
} from "../../../../test/fake-server/unraid/state";
import {
	connectToUnraid,
	getByName,
	getGraphqlDocuments,
} from "../../../../test/support/server-clients";
import type { NasCapability } from "../../src";

async function getItem(nas: NasCapability, name: string) {
	return getByName((await nas.compute.listItems()).items, name);
}

describe("Unraid compute list", () => {
	it("lists containers, without the leading slash, and VMs together", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.containers = [createContainer("plex")];
		server.state.vms = [createVm("Debian", "SHUTOFF")];

		expect((await nas.compute.listItems()).items).toMatchObject([
			{ type: "container", name: "plex" },
			{ type: "vm", name: "Debian" },
		]);
	});

	it.each([
		["RUNNING", "Up 2 hours", "running"],
		["EXITED", "Exited (0) 2 hours ago", "stopped"],
		["EXITED", "Restarting (1) 5 seconds ago", "restarting"],
		["EXITED", "Up 2 hours (Paused)", "paused"],
	])(
		"maps a container that is %s with the status %s to %s",
		async (state, status, expectedState) => {
			const { nas, server } = await connectToUnraid();
			server.state.containers = [{ ...createContainer("plex"), state, status }];

			expect((await getItem(nas, "plex")).state).toBe(expectedState);
		},
	);

	it.each([
		["SHUTDOWN", "stopping"],
		["SHUTOFF", "stopped"],
		["NOSTATE", "unknown"],
	])("maps the VM state %s to %s", async (state, expectedState) => {
		const { nas, server } = await connectToUnraid();
		server.state.vms = [createVm("Debian", state)];

		expect((await getItem(nas, "Debian")).state).toBe(expectedState);
	});

	it.each(["4.25.3", "4.37.19"])(
		"keeps the VMs when Docker is off on API %s",
		async (apiVersion) => {
			const { nas, server } = await connectToUnraid(apiVersion);
			server.state.isDockerEnabled = false;

			expect(await nas.compute.listItems()).toMatchObject({
				items: [{ type: "vm" }, { type: "vm" }],
				unavailableTypes: [{ type: "container", cause: "disabled" }],
			});
		},
	);

	it("keeps the containers when the VM service is off", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.containers = [createContainer("plex")];
		server.state.isVmServiceEnabled = false;

		expect(await nas.compute.listItems()).toMatchObject({
			items: [{ name: "plex" }],
			unavailableTypes: [{ type: "vm", cause: "disabled" }],
		});
	});

	it("names the type that the key may not read", async () => {
		const { nas, server } = await connectToUnraid();
		server.state.forbiddenFields = ["vms"];

		expect((await nas.compute.listItems()).unavailableTypes).toEqual([
			{ type: "vm", cause: "forbidden" },
		]);
	});
});

describe("Unraid compute commands", () => {
	it.each(["jellyfin", "Home Assistant"])("stops %s", async (name) => {
		const { nas } = await connectToUnraid();

		await nas.compute.stopItem(await getItem(nas, name));

		expect((await getItem(nas, name)).state).toBe("stopped");
	});

	it.each(["EXITED", "PAUSED"])(
		"starts a container that is %s",
		async (state) => {
			const { nas, server } = await connectToUnraid();
			server.state.containers = [{ ...createContainer("plex"), state }];

			await nas.compute.startItem(await getItem(nas, "plex"));

			expect(server.state.containers).toMatchObject([{ state: "RUNNING" }]);
		},
	);

	it.each(["SHUTOFF", "PAUSED", "CRASHED"])(
		"starts a VM that is %s",
		async (state) => {
			const { nas, server } = await connectToUnraid();
			server.state.vms = [createVm("Debian", state)];

			await nas.compute.startItem(await getItem(nas, "Debian"));

			expect(server.state.vms).toMatchObject([{ state: "RUNNING" }]);
		},
	);

	it.each([
		["jellyfin", "4.36.0", ["restart"]],
		["jellyfin", "4.35.1", ["stop", "start"]],
		["Home Assistant", "4.36.0", ["stop", "start"]],
	])(
		"restarts %s on API %s with %j",
		async (name, apiVersion, expectedCommands) => {
			const { nas, server } = await connectToUnraid(apiVersion);

			await nas.compute.restartItem(await getItem(nas, name));

			const commands = getGraphqlDocuments(server.requests).flatMap(
				(document) => /(\w+)\(id: /.exec(document)?.[1] ?? [],
			);
			expect(commands).toEqual(expectedCommands);
		},
	);

	it("reports the refusal to stop a stopped VM", async () => {
		const { nas } = await connectToUnraid();
		const vm = await getItem(nas, "Windows 11");

		await expect(nas.compute.stopItem(vm)).rejects.toMatchObject({
			code: "rejected",
			detail: expect.stringContaining("Invalid state transition"),
		});
	});
});

describe("Unraid container logs", () => {
	it.each(["4.29.0", "4.30.0"])("are listed on API %s", async (apiVersion) => {
		const { nas } = await connectToUnraid(apiVersion);
		const { id } = await getItem(nas, "jellyfin");

		const { items } = await nas.compute.listLogLines(id);

		expect(items[0]).toEqual({
			message: expect.any(String),
			loggedAt: expect.any(Number),
		});
	});

	it.each(["4.25.3", "4.29.1", "4.29.2"])(
		"are unsupported on API %s",
		async (apiVersion) => {
			const { nas } = await connectToUnraid(apiVersion);
			const { id } = await getItem(nas, "jellyfin");

			await expect(nas.compute.listLogLines(id)).rejects.toMatchObject({
				reason: "unsupported",
				status: undefined,
			});
		},
	);
});
