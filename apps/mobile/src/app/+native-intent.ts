import { resolveLink } from "../runtime/link-routing";

export function redirectSystemPath({ path }: { path: string }): string {
	return resolveLink(path);
}
