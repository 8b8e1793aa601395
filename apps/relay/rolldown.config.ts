import { defineConfig } from "rolldown";
import manifest from "./package.json" with { type: "json" };

// The @palmrack packages are TypeScript source, so they are bundled. Node loads the other dependencies.
const externalNames = Object.keys(manifest.dependencies).filter(
	(name) => !name.startsWith("@palmrack/"),
);

export default defineConfig({
	input: "src/main.ts",
	platform: "node",
	external: externalNames.map((name) => new RegExp(`^${name}($|/)`)),
	output: { dir: "dist", sourcemap: true },
});
