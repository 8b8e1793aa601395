const STACK_FRAME_PATTERN = /^\s+at .*(:\d+\)?|\(native\))$/;

/** Returns an error with only the name and stack frames of `error`. A message can contain a URL, key or title. */
export function redactError(error: unknown): Error {
	const {
		name,
		message,
		stack = "",
	} = error instanceof Error ? error : new Error();
	const frames = stack
		.replace(message, "")
		.split("\n")
		.filter((line) => STACK_FRAME_PATTERN.test(line));
	return Object.assign(new Error(name), {
		name,
		stack: [name, ...frames].join("\n"),
	});
}
