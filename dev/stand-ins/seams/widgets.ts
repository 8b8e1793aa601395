export function createWidgetStandIns() {
	return {};
}
