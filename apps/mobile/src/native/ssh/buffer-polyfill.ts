// The trailing slash selects the npm package, not Node's module.
import { Buffer } from "buffer/";

// ssh2 calls these undocumented methods of Node's Buffer, which the package lacks.
for (const encoding of ["utf8", "latin1", "hex", "base64"]) {
	Object.assign(Buffer.prototype, {
		[`${encoding}Slice`](this: Buffer, start?: number, end?: number) {
			return this.toString(encoding, start, end);
		},
		[`${encoding}Write`](
			this: Buffer,
			text: string,
			offset = 0,
			length = this.length - offset,
		) {
			return this.write(text, offset, length, encoding);
		},
	});
}

Object.assign(globalThis, { Buffer });
