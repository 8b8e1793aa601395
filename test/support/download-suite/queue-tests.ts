import type { DownloadsCapability } from "@palmrack/api";
import { MAX_SPEED_LIMIT_KILOBYTES } from "@palmrack/models";
import { expect, it } from "vitest";
import { expectPolled, type SuiteContext } from "./context";

function defineMoveTests(): void {
	for (const { fromIndex, toIndex, expectedOrder } of [
		{ fromIndex: 2, toIndex: 0, expectedOrder: [2, 0, 1] },
		{ fromIndex: 0, toIndex: 2, expectedOrder: [1, 2, 0] },
	] as const) {
		it<SuiteContext>(`moves an item from index ${fromIndex} to ${toIndex}`, async ({
			downloads,
			driver,
		}) => {
			const jobs = [
				await driver.addJob(),
				await driver.addJob(),
				await driver.addJob(),
			] as const;

			await downloads.moveItem?.(jobs[fromIndex].id, toIndex);

			await expectPolled(driver.listTitles).toEqual(
				expectedOrder.map((index) => jobs[index].title),
			);
		});
	}

	it<SuiteContext>("accepts a move to the item's current index", async ({
		downloads,
		driver,
	}) => {
		const job = await driver.addJob();

		await expect(downloads.moveItem?.(job.id, 0)).resolves.toBeUndefined();
	});
}

function defineSpeedLimitTests(): void {
	for (const speedLimitKilobytes of [1, 50, 500, MAX_SPEED_LIMIT_KILOBYTES]) {
		it<SuiteContext>(`sets a speed limit of ${speedLimitKilobytes} KB/s`, async ({
			downloads,
		}) => {
			await downloads.setSpeedLimit(speedLimitKilobytes);

			await expectPolled(() => downloads.getQueue()).toMatchObject({
				speedLimitKilobytes,
			});
		});
	}

	it<SuiteContext>("removes the speed limit with 0", async ({ downloads }) => {
		await downloads.setSpeedLimit(200);

		await downloads.setSpeedLimit(0);

		await expectPolled(() => downloads.getQueue()).toMatchObject({
			speedLimitKilobytes: 0,
		});
	});
}

export function defineQueueTests({
	moveItem,
	moveItemToTop,
	removeItemWithData,
}: DownloadsCapability): void {
	it<SuiteContext>("returns the same object for an item that has not changed", async ({
		driver,
	}) => {
		const job = await driver.addJob();
		await driver.pauseJob(job);
		await driver.addJob();
		const previousItem = await driver.findItem(job.title);

		const item = await driver.findItem(job.title);

		expect(item).toBe(previousItem);
	});

	it<SuiteContext>("removes one item and keeps the others", async ({
		downloads,
		driver,
	}) => {
		const job = await driver.addJob();
		const otherJob = await driver.addJob();

		await downloads.removeItem(job.id);

		await expectPolled(driver.listTitles).toEqual([otherJob.title]);
	});

	if (removeItemWithData) {
		it<SuiteContext>("removes an item with its data", async ({
			downloads,
			driver,
		}) => {
			const job = await driver.addJob();

			await downloads.removeItemWithData?.(job.id);

			await expectPolled(driver.listTitles).toEqual([]);
		});
	}

	if (moveItemToTop) {
		it<SuiteContext>("moves an item to the top", async ({
			downloads,
			driver,
		}) => {
			const [first, second] = [await driver.addJob(), await driver.addJob()];

			await downloads.moveItemToTop?.(second.id);

			await expectPolled(driver.listTitles).toEqual([
				second.title,
				first.title,
			]);
		});
	}

	if (moveItem) {
		defineMoveTests();
	}
	defineSpeedLimitTests();
}
