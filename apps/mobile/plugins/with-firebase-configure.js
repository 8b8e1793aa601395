const { withAppDelegate } = require("expo/config-plugins");
const { insertAfterAnchor } = require("./insert-after-anchor");

/** @react-native-firebase/app 26.4 finds no anchor in SDK 58's AppDelegate, and omits this call. */
module.exports = (config) =>
	withAppDelegate(config, (mod) =>
		insertAfterAnchor(
			mod,
			"let delegate = ReactNativeDelegate()",
			"\n    FirebaseApp.configure()",
		),
	);
