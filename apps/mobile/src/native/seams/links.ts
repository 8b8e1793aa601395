import type { LinkDependencies } from "../../seams/links";

export function createLinkDependencies(): LinkDependencies {
	return {};
}
