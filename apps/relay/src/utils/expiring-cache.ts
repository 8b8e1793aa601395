/** Holds each value for `lifetimeMs`. Entries are replaced but never evicted, so the set of keys must be small. */
export class ExpiringCache<Value> {
	private readonly entries = new Map<
		string,
		{ value: Value; expiresAt: number }
	>();

	constructor(private readonly lifetimeMs: number) {}

	getOrCreate(key: string, createValue: () => Value): Value {
		const entry = this.entries.get(key);
		if (entry && entry.expiresAt > Date.now()) {
			return entry.value;
		}
		const value = createValue();
		this.entries.set(key, { value, expiresAt: Date.now() + this.lifetimeMs });
		return value;
	}
}
