const NativeEnvironment = require("jest-expo/src/preset/nativeEnvironment");

/** Exposes Node's network classes, which jest-expo replaces with stubs. */
module.exports = class ScreenTestEnvironment extends NativeEnvironment {
	async setup() {
		await super.setup();
		this.global.nodeFetch = fetch;
		this.global.NodeWebSocket = WebSocket;
	}
};
