import { once } from "node:events";
import { totalmem } from "node:os";
import type { SshClient } from "@palmrack/api";
import { assert, expect, onTestFinished } from "vitest";
import { startProcess } from "../../support/server-process";
import { it } from "./fixtures";

async function startListedProcess(client: SshClient, script: string) {
	const { child, stop } = await startProcess("sh", ["-c", script]);
	onTestFinished(stop);
	const processes = await client.processes.listProcesses();
	const listedProcess = processes.find(({ pid }) => pid === child.pid);
	assert(listedProcess);
	return { child, listedProcess };
}

it("reads the vitals from /proc", async ({ client }) => {
	const vitals = await client.getVitals();

	expect(vitals.memoryTotalBytes).toBe(totalmem());
	expect(vitals.memoryUsedBytes).toBeGreaterThan(0);
});

it("lists a busy process with its command line and CPU usage", async ({
	client,
}) => {
	const { listedProcess } = await startListedProcess(
		client,
		"while :; do :; done",
	);

	expect(listedProcess.commandLine).toBe("sh -c while :; do :; done");
	expect(listedProcess.cpuUsage).toBeGreaterThan(0);
});

it("kills a process", async ({ client }) => {
	const { child, listedProcess } = await startListedProcess(
		client,
		"exec sleep 600",
	);
	const exit = once(child, "exit");

	await client.processes.killProcess(listedProcess, "TERM");

	expect(await exit).toEqual([null, "SIGTERM"]);
});

it("does not kill a process that reused the PID", async ({ client }) => {
	const { listedProcess } = await startListedProcess(client, "exec sleep 600");
	const earlierProcess = {
		pid: listedProcess.pid,
		id: `${listedProcess.pid}:1`,
	};

	const kill = client.processes.killProcess(earlierProcess, "KILL");

	await expect(kill).rejects.toMatchObject({ reason: "notFound" });
});
