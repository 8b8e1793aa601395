export function createAlertStandIns() {
	return {};
}
