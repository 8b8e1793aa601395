const FIRST_TAG_PATTERN =
	/[ ._-](?=(\d{3,4}[pi]|WEB-?(DL|Rip|FLAC)|Blu-?Ray|[BD][DV]D?Rip|HDTV|REMUX|FLAC|MP3)\b)/i;
/** Matches a dot between tags, but not the one in "H.264" or "DDP5.1". */
const TAG_SEPARATOR_PATTERN = /\.(?!(26[456]|\d)\b)/g;

/** Splits "Tin.Kingdom.1080p.BluRay" into "Tin Kingdom" and "1080p BluRay". A name without tags is kept as it is. */
export function splitReleaseName(releaseName: string): {
	title: string;
	tags?: string;
} {
	const separatorIndex = releaseName.search(FIRST_TAG_PATTERN);
	if (separatorIndex <= 0) {
		return { title: releaseName };
	}
	return {
		title: releaseName.slice(0, separatorIndex).replace(/[._](?! )/g, " "),
		tags: releaseName
			.slice(separatorIndex + 1)
			.replace(TAG_SEPARATOR_PATTERN, " "),
	};
}
