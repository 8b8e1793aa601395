// xterm.js reads both properties on import, and React Native's `navigator` has neither.
for (const propertyName of ["userAgent", "platform"]) {
	if (typeof navigator === "object" && !(propertyName in navigator)) {
		Object.assign(navigator, { [propertyName]: "ReactNative" });
	}
}
