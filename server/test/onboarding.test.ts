import sharp from "sharp";
import { expect, test } from "vitest";

import { emptyCompany, idsOf, refusal, times } from "./fixtures";

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: "navy" } });

const upload = (admin, bytes) => {
	const form = new FormData();
	form.set("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
	return admin.call("POST", "/uploads", form);
};

test("slides keep gapless positions through adding, reordering and deleting", async () => {
	const { admin } = await emptyCompany();
	await times(3, () => admin.post("/onboarding-slides", { title: "Title", body: "Body" }));
	const [first, second, third] = idsOf(await admin.all("/onboarding-slides"));
	const order = (ids) => admin.call("PUT", "/onboarding-slides/order", { ids });

	expect(await order([third, first, first])).toMatchObject(refusal(409, "slides_changed"));
	await order([third, first, second]);
	await admin.delete(`/onboarding-slides/${first}`);
	await admin.patch(`/onboarding-slides/${second}`, { active: false });
	expect(await admin.all("/onboarding-slides")).toMatchObject([
		{ id: third, position: 1, active: true },
		{ id: second, position: 2, active: false, title: "Title" },
	]);
	expect(
		(await admin.call("POST", "/onboarding-slides", { title: "t".repeat(61), body: "b".repeat(301) })).body
			.fields,
	).toEqual({
		title: "Use at most 60 characters",
		body: "Use at most 300 characters",
	});
});

test("a photo is stored upright and without its position, and stays on its slide until removed", async () => {
	const { admin, url } = await emptyCompany();
	const photo = await picture(200, 100)
		.withMetadata({ orientation: 6 })
		.withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
		.jpeg()
		.toBuffer();
	const { url: imageUrl } = (await upload(admin, photo)).body;
	const stored = await sharp(await (await fetch(imageUrl)).arrayBuffer()).metadata();
	expect([stored.width, stored.height, stored.exif]).toEqual([100, 200, undefined]);

	const { id } = await admin.post("/onboarding-slides", { title: "Title", body: "Body", imageUrl });
	const edit = async (fields) => (await admin.call("PATCH", `/onboarding-slides/${id}`, fields)).body;
	expect((await edit({ title: "Renamed" })).imageUrl).toBe(imageUrl);
	for (const foreign of ["https://example.com/a.jpg", `${url}/uploads/${crypto.randomUUID()}`]) {
		expect((await edit({ imageUrl: foreign })).fields).toHaveProperty("imageUrl");
	}
	expect((await edit({ imageUrl: null })).imageUrl).toBeNull();
});

test("an upload is judged by its bytes, not its name", async () => {
	const { admin } = await emptyCompany();
	const heic = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1");
	const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
	const cutShort = (await picture(900, 900).jpeg().toBuffer()).subarray(0, 900);

	for (const bytes of [heic, svg, cutShort, "plain text"])
		expect(await upload(admin, bytes)).toMatchObject(refusal(400, "unreadable_image"));
	expect(await upload(admin, await picture(7100, 7100).jpeg().toBuffer())).toMatchObject(
		refusal(413, "too_large"),
	);
	expect(await upload(admin, Buffer.alloc(11_000_000))).toMatchObject(refusal(413, "too_large"));
	expect((await admin.call("POST", "/uploads", {})).body.fields).toHaveProperty("file");
});
