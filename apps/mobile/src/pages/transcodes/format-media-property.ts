const DISPLAY_NAMES: Record<string, string> = {
	h264: "H.264",
	vc1: "VC-1",
	mpeg4: "MPEG-4",
	mpeg2video: "MPEG-2",
	"4KUHD": "4K",
	DCI4K: "DCI 4K",
	"8KUHD": "8K",
};

/** Returns the usual spelling of a codec, container or resolution that Tdarr reports. */
export function formatMediaProperty(name: string): string {
	const isAbbreviation = /^[a-z]/.test(name);
	return DISPLAY_NAMES[name] ?? (isAbbreviation ? name.toUpperCase() : name);
}
