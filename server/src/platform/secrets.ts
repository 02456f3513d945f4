import { hash, randomBytes } from "node:crypto";

export const randomToken = (): string => randomBytes(32).toString("base64url");

export const sha256 = (text: string): Buffer => hash("sha256", text, "buffer");
