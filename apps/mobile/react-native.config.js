const { hasFirebaseFiles } = require("./firebase-files");

// Linked without its files, Crashlytics adds an iOS build phase that fails.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
	dependencies: hasFirebaseFiles
		? {}
		: {
				"@react-native-firebase/app": unlinked,
				"@react-native-firebase/crashlytics": unlinked,
			},
};
