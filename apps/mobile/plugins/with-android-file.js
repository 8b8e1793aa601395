const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Writes `contents` to `relativePath` below android/app/src/main. */
function withAndroidFile(config, relativePath, contents) {
	return withDangerousMod(config, [
		"android",
		async (mod) => {
			const filePath = path.join(
				mod.modRequest.platformProjectRoot,
				"app/src/main",
				relativePath,
			);
			await mkdir(path.dirname(filePath), { recursive: true });
			await writeFile(filePath, contents);
			return mod;
		},
	]);
}

module.exports = { withAndroidFile };
