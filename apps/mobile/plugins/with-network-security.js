const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod,
} = require("expo/config-plugins");

const NETWORK_SECURITY_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
	<base-config cleartextTrafficPermitted="true">
		<trust-anchors>
			<certificates src="system" />
			<certificates src="user" />
		</trust-anchors>
	</base-config>
</network-security-config>
`;

async function writeSecurityConfig(mod) {
	const directory = path.join(
		mod.modRequest.platformProjectRoot,
		"app/src/main/res/xml",
	);
	await mkdir(directory, { recursive: true });
	await writeFile(
		path.join(directory, "network_security_config.xml"),
		NETWORK_SECURITY_CONFIG,
	);
	return mod;
}

function referenceSecurityConfig(mod) {
	const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
		mod.modResults,
	);
	application.$["android:networkSecurityConfig"] =
		"@xml/network_security_config";
	return mod;
}

/** Lets Android release builds use HTTP on a LAN, and trust the CAs that the user installed. */
module.exports = (config) =>
	withAndroidManifest(
		withDangerousMod(config, ["android", writeSecurityConfig]),
		referenceSecurityConfig,
	);
