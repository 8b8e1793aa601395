const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const { withAndroidFile } = require("./with-android-file");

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
		withAndroidFile(
			config,
			"res/xml/network_security_config.xml",
			NETWORK_SECURITY_CONFIG,
		),
		referenceSecurityConfig,
	);
