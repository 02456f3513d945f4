import { randomInt } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";

// Keyboards differ in how they compose accented letters.
const normalised = (password: string): string => password.normalize("NFKC");

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB, two passes. */
export const hashPassword = (password: string): Promise<string> => hash(normalised(password));

/** Takes as long without a stored hash as with one, so that timing does not reveal who has an account. */
export const passwordMatches = async (
	stored: string | null | undefined,
	password: string,
): Promise<boolean> => {
	if (stored) return verify(stored, normalised(password));
	await hashPassword(password);
	return false;
};

// It is typed from a mail on a phone: one case, and nothing that looks like another character.
const LEGIBLE = "abcdefghjkmnpqrstuvwxyz23456789";

export const temporaryPassword = (): string =>
	Array.from({ length: 14 }, () => LEGIBLE[randomInt(LEGIBLE.length)]).join("");

export const TEMPORARY_PASSWORD_EXPIRED =
	"This temporary password has expired. Ask your administrator for a new one";
