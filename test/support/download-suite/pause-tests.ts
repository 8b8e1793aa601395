import { expect, it } from "vitest";
import { createDownloadsClient } from "../download-fixtures";
import { expectPolled, RUNNING_STATES, type SuiteContext } from "./context";

export function definePauseTests(): void {
	it<SuiteContext>("pauses one item and leaves the others running", async ({
		downloads,
		driver,
	}) => {
		const job = await driver.addJob();
		const otherJob = await driver.addJob();

		await downloads.pauseItem(job.id);

		await expectPolled(() => driver.getState(job)).toBe("paused");
		expect(await driver.getState(otherJob)).toBeOneOf(RUNNING_STATES);
	});

	it<SuiteContext>("pauses an item as the first call of a new client", async ({
		endpoint,
		driver,
	}) => {
		const job = await driver.addJob();

		await createDownloadsClient(endpoint).pauseItem(job.id);

		await expectPolled(() => driver.getState(job)).toBe("paused");
	});

	it<SuiteContext>("resumes a paused item", async ({ downloads, driver }) => {
		const job = await driver.addJob();
		await driver.pauseJob(job);

		await downloads.resumeItem(job.id);

		await expectPolled(() => driver.getState(job)).toBeOneOf(RUNNING_STATES);
	});

	it<SuiteContext>("pauses the whole queue", async ({ downloads, driver }) => {
		await driver.addJob();

		await downloads.pauseAll();

		await expectPolled(() => downloads.getQueue()).toMatchObject({
			isPaused: true,
		});
	});

	it<SuiteContext>("resumes only what it paused", async ({
		downloads,
		driver,
	}) => {
		const runningJob = await driver.addJob();
		const pausedJob = await driver.addJob();
		await driver.pauseJob(pausedJob);
		const pausedItemIds = await downloads.pauseAll();
		await expectPolled(() => downloads.getQueue()).toMatchObject({
			isPaused: true,
		});

		await downloads.resumeAll(pausedItemIds);

		await expectPolled(() => downloads.getQueue()).toMatchObject({
			isPaused: false,
		});
		await expectPolled(() => driver.getState(runningJob)).toBeOneOf(
			RUNNING_STATES,
		);
		expect(await driver.getState(pausedJob)).toBe("paused");
	});

	it<SuiteContext>("resumes a queue that another device paused", async ({
		endpoint,
		downloads,
		driver,
	}) => {
		await driver.addJob();
		await createDownloadsClient(endpoint).pauseAll();
		await expectPolled(() => downloads.getQueue()).toMatchObject({
			isPaused: true,
		});

		await downloads.resumeAll();

		await expectPolled(() => downloads.getQueue()).toMatchObject({
			isPaused: false,
		});
	});
}
