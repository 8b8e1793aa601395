import type { List, Stream } from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";

export interface StreamsCapability {
	/** Fails with `upstreamUnreachable` when a statistics service cannot reach its media server. */
	listStreams(options?: ReadOptions): Promise<List<Stream>>;
	/** `viewerMessage` appears on the player, where the service supports that. */
	stopStream?(streamId: string, viewerMessage?: string): Promise<void>;
}
