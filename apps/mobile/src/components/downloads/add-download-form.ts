import { type DownloadProtocol, isDownloadLink } from "@palmrack/models";
import { t } from "i18next";
import * as v from "valibot";

export interface AddDownloadFormValues {
	link: string;
	category: string;
}

/** A chosen file replaces the link. It is not a form value, because the form deep-compares those. */
export function createAddDownloadSchema(
	protocol: DownloadProtocol,
	hasFile: boolean,
) {
	return v.object({
		link: v.pipe(
			v.string(),
			v.trim(),
			v.check(
				(link) => hasFile || isDownloadLink(link, protocol),
				t(`downloads.add.${protocol}.invalidLink`),
			),
		),
		category: v.pipe(v.string(), v.trim()),
	});
}
