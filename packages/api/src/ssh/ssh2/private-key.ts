import { attempt } from "es-toolkit";
import ssh2, { type ParsedKey } from "ssh2";
import type { PrivateKeyErrorCode, PrivateKeyImport } from "../ssh-connector";

const ED25519_KEY_LENGTH = 32;
const OPENSSH_BLOCK_SIZE = 8;

function encodeUint32(value: number): Buffer {
	const buffer = Buffer.alloc(4);
	buffer.writeUInt32BE(value, 0);
	return buffer;
}

/** Encodes each value as an SSH `string`: its length, then its bytes. */
function encodeStrings(...values: (string | Uint8Array)[]): Buffer {
	return Buffer.concat(
		values
			.map((value) => Buffer.from(value))
			.flatMap((bytes) => [encodeUint32(bytes.length), bytes]),
	);
}

/** Writes the format of OpenSSH's PROTOCOL.key, because ssh2 cannot parse the PKCS #8 that it exports for Ed25519. */
function encodeEd25519Key(key: ParsedKey): string {
	const seed = Buffer.from(
		key.getPrivatePEM().replace(/-----.*?-----|\s/g, ""),
		"base64",
	).subarray(-ED25519_KEY_LENGTH);
	const publicKey = key.getPublicSSH().subarray(-ED25519_KEY_LENGTH);
	const checkIntegers = Buffer.alloc(8);
	const privateSection = Buffer.concat([
		checkIntegers,
		encodeStrings(key.type, publicKey, Buffer.concat([seed, publicKey]), ""),
	]);
	const paddingLength =
		(OPENSSH_BLOCK_SIZE - (privateSection.length % OPENSSH_BLOCK_SIZE)) %
		OPENSSH_BLOCK_SIZE;
	const padding = Uint8Array.from(
		{ length: paddingLength },
		(_value, index) => index + 1,
	);
	const body = Buffer.concat([
		Buffer.from("openssh-key-v1\0"),
		encodeStrings("none", "none", ""),
		encodeUint32(1),
		encodeStrings(key.getPublicSSH(), Buffer.concat([privateSection, padding])),
	]);
	const label = "OPENSSH PRIVATE KEY";
	return `-----BEGIN ${label}-----\n${body.toString("base64")}\n-----END ${label}-----\n`;
}

/** Notes apps and password managers indent a key, or replace its line breaks with spaces. */
function normalizeKeyText(keyText: string): string {
	const [, header, body, footer] =
		/(-----BEGIN [A-Z ]+-----)([\sA-Za-z0-9+/=]+)(-----END [A-Z ]+-----)/.exec(
			keyText,
		) ?? [];
	return body
		? [header, ...body.trim().split(/\s+/), footer].join("\n")
		: keyText;
}

function parseKey(keyText: string, passphrase?: string): ParsedKey | Error {
	// ssh2 returns most errors, but throws some for a malformed key.
	const [, result] = attempt(() =>
		ssh2.utils.parseKey(normalizeKeyText(keyText), passphrase),
	);
	return result ?? new Error("Malformed key");
}

/** ssh2 reads no PKCS #8 key, and of PuTTY's only version 2 with RSA or DSA. */
function getFormatErrorCode(keyText: string): PrivateKeyErrorCode {
	if (/-----BEGIN (ENCRYPTED )?PRIVATE KEY-----/.test(keyText)) {
		return "pkcs8Format";
	}
	return keyText.includes("PuTTY-User-Key-File")
		? "puttyFormat"
		: "unsupportedFormat";
}

function decryptKey(
	keyText: string,
	passphrase: string,
): ParsedKey | PrivateKeyErrorCode {
	const plainKey = parseKey(keyText);
	if (!(plainKey instanceof Error)) {
		return plainKey.isPrivateKey() ? plainKey : "publicKey";
	}
	if (!plainKey.message.includes("no passphrase given")) {
		return getFormatErrorCode(keyText);
	}
	if (passphrase === "") {
		return "passphraseRequired";
	}
	const decryptedKey = parseKey(keyText, passphrase);
	return decryptedKey instanceof Error ? "wrongPassphrase" : decryptedKey;
}

export function importPrivateKey(
	keyText: string,
	passphrase: string,
): PrivateKeyImport {
	const key = decryptKey(keyText, passphrase);
	if (typeof key === "string") {
		return { isOk: false, errorCode: key };
	}
	return {
		isOk: true,
		privateKey:
			key.type === "ssh-ed25519" ? encodeEd25519Key(key) : key.getPrivatePEM(),
	};
}
