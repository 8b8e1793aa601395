/** Reduces each URL in `text` to its host, because its login, path or query can contain a key. */
export function redactUrls(text: string): string {
	return text.replace(/(?:https?|udp):\/\/(?:[^\s/?]*@)?([^\s/?]+)\S*/gi, "$1");
}
