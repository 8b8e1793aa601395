declare module "http_ece" {
	export function decrypt(
		message: Buffer,
		parameters: {
			version: "aes128gcm";
			privateKey: import("node:crypto").ECDH;
			authSecret: string;
		},
	): Buffer;
}
