import { defineConfig } from "vitest/config";

export default defineConfig({
	test: {
		projects: [
			{
				test: {
					name: "unit",
					setupFiles: ["test/support/vitest-setup.ts"],
					include: ["{apps,packages}/*/__tests__/**/*.test.ts"],
					testTimeout: 30_000,
				},
			},
			{
				test: {
					name: "contract",
					setupFiles: ["test/support/vitest-setup.ts"],
					include: ["test/contract/**/*.test.ts"],
					testTimeout: 60_000,
				},
			},
			{
				test: {
					name: "integration",
					setupFiles: ["test/support/vitest-setup.ts"],
					include: ["test/integration/**/*.test.ts"],
					fileParallelism: false,
					testTimeout: 120_000,
					hookTimeout: 120_000,
				},
			},
			{
				test: {
					name: "build",
					globalSetup: ["test/build/global-setup.ts"],
					include: ["test/build/**/*.test.ts"],
					testTimeout: 60_000,
					hookTimeout: 1_800_000,
				},
			},
		],
	},
});
