import which from "which";

/** How Playwright starts the system's Chromium, which CHROMIUM_PATH can name. */
export const chromiumOptions = (): { executablePath: string; args: string[] } => {
	const names = [process.env.CHROMIUM_PATH ?? "chromium", "chromium-browser", "google-chrome"];
	const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!executablePath)
		throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH to its program.");
	return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
};
