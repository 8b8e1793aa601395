export function createLinkStandIns() {
	return {};
}
