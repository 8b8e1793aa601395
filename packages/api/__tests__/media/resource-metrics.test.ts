import { Router } from "express";
import { expect, it } from "vitest";
import { mediaFakes } from "../../../../test/fake-server/groups/media";
import { createCapability } from "../../../../test/support/media-services";
import { startFake } from "../../../../test/support/test-server";

it("converts Plex's host utilization to fractions", async () => {
	const plex = await startFake(mediaFakes.plex);
	plex.intercept(
		Router().get("/statistics/resources", (_request, response) => {
			response.json({
				MediaContainer: {
					StatisticsResources: [
						{ at: 10, hostCpuUtilization: 25, hostMemoryUtilization: 50 },
					],
				},
			});
		}),
	);

	const { samples } = await createCapability(
		plex,
		"resourceMetrics",
	).getMetrics();

	expect(samples).toMatchObject({
		cpuFraction: [{ sampledAt: 10_000, value: 0.25 }],
		memoryFraction: [{ sampledAt: 10_000, value: 0.5 }],
	});
});

it("sums Plex's bandwidth rows per second and adds no sample between them", async () => {
	const plex = await startFake(mediaFakes.plex);
	plex.intercept(
		Router().get("/statistics/bandwidth", (_request, response) => {
			response.json({
				MediaContainer: {
					StatisticsBandwidth: [
						{ at: 10, bytes: 100 },
						{ at: 10, bytes: 50 },
						{ at: 90, bytes: 1 },
					],
				},
			});
		}),
	);

	const { samples } = await createCapability(
		plex,
		"resourceMetrics",
	).getMetrics();

	expect(samples.bitsPerSecond).toEqual([
		{ sampledAt: 10_000, value: 1_200 },
		{ sampledAt: 90_000, value: 8 },
	]);
});

it.each([200, 401, 403, 404])(
	"samples the streams when Plex answers its statistics with an empty %i",
	async (status) => {
		const plex = await startFake(mediaFakes.plex);
		plex.intercept(
			Router().use("/statistics", (_request, response) => {
				response.status(status).json({ MediaContainer: { size: 0 } });
			}),
		);

		const metrics = await createCapability(
			plex,
			"resourceMetrics",
		).getMetrics();

		expect(metrics).toMatchObject({
			samplingReason: "subscriptionRequired",
			samples: { streamCount: [{ value: 3 }] },
		});
	},
);

it("samples Jellyfin's streams, transcodes and unpaused bandwidth", async () => {
	const jellyfin = await startFake(mediaFakes.jellyfin);

	const metrics = await createCapability(
		jellyfin,
		"resourceMetrics",
	).getMetrics();

	expect(metrics).toMatchObject({
		samplingReason: "unsupported",
		samples: {
			streamCount: [{ value: 3 }],
			transcodeCount: [{ value: 1 }],
			bitsPerSecond: [{ value: 13_800_000 }],
		},
	});
});

it("keeps earlier samples for one hour", async () => {
	const emby = await startFake(mediaFakes.emby);
	const streamCount = [
		{ sampledAt: Date.now() - 61 * 60_000, value: 9 },
		{ sampledAt: Date.now() - 60_000, value: 1 },
	];

	const { samples } = await createCapability(
		emby,
		"resourceMetrics",
	).getMetrics({ samplingReason: "unsupported", samples: { streamCount } });

	expect(samples.streamCount).toMatchObject([{ value: 1 }, { value: 3 }]);
});
