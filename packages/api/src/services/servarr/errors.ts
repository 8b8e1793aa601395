import type { ServiceResponse } from "../../http/service-response";
import type { ServiceError } from "../../service-error";

/** With Allowed Hosts set, an unlisted host name gets an HTML page whose title says only "Bad Request". */
export function mapServarrError(
	response: ServiceResponse,
): ServiceError | undefined {
	const isHostRefused =
		response.status === 400 && response.getText().includes("Invalid Hostname");
	return isHostRefused
		? response.toError("http", { reason: "hostNotAllowed" })
		: undefined;
}
