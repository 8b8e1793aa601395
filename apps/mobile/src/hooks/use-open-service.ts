import { useRouter } from "expo-router";

/** Returns a function that shows a service directly above the main tabs, so switching never stacks services. */
export function useOpenService() {
	const router = useRouter();
	return (connectionId: string, tab?: string) => {
		if (router.canDismiss()) {
			router.dismissAll();
		}
		router.push({
			pathname: "/services/[connectionId]",
			params: { connectionId, ...(tab && { tab }) },
		});
	};
}
