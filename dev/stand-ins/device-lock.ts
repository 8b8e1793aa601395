export function createDeviceLock() {
	const state = {
		hasPasscode: true,
		isOwnerPresent: true,
		isPreviewHidden: false,
		promptCount: 0,
	};
	return {
		state,
		hasPasscode: async () => state.hasPasscode,
		async authenticate() {
			state.promptCount++;
			return state.hasPasscode && state.isOwnerPresent;
		},
		setPreviewHidden(isHidden: boolean) {
			state.isPreviewHidden = isHidden;
		},
	};
}
