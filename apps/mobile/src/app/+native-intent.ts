import { unwrapDevLaunchURL } from "expo-linking";
import { resolveLink } from "../runtime/link-routing";

export function redirectSystemPath({ path }: { path: string }): string {
	// A development build is launched with a link that wraps the address of Metro.
	return resolveLink(unwrapDevLaunchURL(path));
}
