import { hash, randomBytes } from "node:crypto";

export function generateSecret(): string {
	return randomBytes(32).toString("base64url");
}

/** A secret has 256 random bits, so its hash needs no salt or key stretching. */
export function hashSecret(secret: string): string {
	return hash("sha256", secret);
}
