const { existsSync } = require("node:fs");
const path = require("node:path");

const firebaseFiles = {
	android: path.join(__dirname, "google-services.json"),
	ios: path.join(__dirname, "GoogleService-Info.plist"),
};

module.exports = {
	firebaseFiles,
	/** Crashlytics is built in only when both platforms' files are present. */
	hasFirebaseFiles: Object.values(firebaseFiles).every(existsSync),
};
