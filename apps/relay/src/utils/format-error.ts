/** Joins the messages of `error` and its causes. Other properties can hold query parameters, so they are not logged. */
export function formatError(error: unknown): string {
	if (!(error instanceof Error)) {
		return String(error);
	}
	return error.cause
		? `${error.message}: ${formatError(error.cause)}`
		: error.message;
}
