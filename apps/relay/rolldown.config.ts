import { defineConfig } from "rolldown";

export default defineConfig({
	input: "src/main.ts",
	platform: "node",
	// The @palmrack packages are TypeScript source, so they are bundled. Node loads every other package.
	external: /^(?!@palmrack\/|src\/)[@a-z]/,
	output: { dir: "dist", sourcemap: true },
});
