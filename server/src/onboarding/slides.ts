import type { NewSlide, Page, Slide, SlideEdit } from "@branchwell/contract";
import { sql } from "kysely";

import { announceChange } from "../platform/announce";
import { type Context, inTransaction, type Services } from "../platform/context";
import { refuseBreach } from "../platform/database";
import { conflict, notFound } from "../platform/errors";
import type { Settings } from "../platform/settings";
import { imageIdOf, imageUrlOf, unknownImage } from "./images";

type SlideRow = Omit<Slide, "imageUrl"> & { imageId: string | null };

const toSlide = (settings: Settings, { imageId, ...slide }: SlideRow): Slide => ({
	...slide,
	imageUrl: imageId && imageUrlOf(settings, imageId),
});

const imageColumn = (imageUrl: SlideEdit["imageUrl"]): { imageId?: string | null } =>
	imageUrl === undefined ? {} : { imageId: imageUrl ? imageIdOf(imageUrl) : null };

/** One change at a time, so that positions stay 1, 2, 3 with no gap or tie. */
const changeSlides = <Result>(
	outer: Context,
	change: (context: Context) => Promise<Result>,
): Promise<Result> =>
	inTransaction(outer, async (context) => {
		await sql`select pg_advisory_xact_lock(hashtext('slides'))`.execute(context.db);
		await announceChange(context.db, null, { topics: ["slides"] });
		return change(context).catch(refuseBreach("slides_image_exists", unknownImage));
	});

export const listSlides = async ({ db, settings }: Services): Promise<Page<Slide>> => {
	const rows = await db.selectFrom("slides").selectAll().orderBy("position").execute();
	return { items: rows.map((row) => toSlide(settings, row)), nextCursor: null };
};

export const addSlide = (context: Context, { imageUrl, ...fields }: NewSlide): Promise<Slide> =>
	changeSlides(context, async ({ db, clock, settings }) => {
		const position = sql<number>`(select count(*) + 1 from slides)`;
		const row = await db
			.insertInto("slides")
			.values({ ...fields, ...imageColumn(imageUrl), position, updatedAt: clock.now() })
			.returningAll()
			.executeTakeFirstOrThrow();
		return toSlide(settings, row);
	});

export const editSlide = (context: Context, id: string, { imageUrl, ...fields }: SlideEdit): Promise<Slide> =>
	changeSlides(context, async ({ db, clock, settings }) => {
		const row = await db
			.updateTable("slides")
			.set({ ...fields, ...imageColumn(imageUrl), updatedAt: clock.now() })
			.where("id", "=", id)
			.returningAll()
			.executeTakeFirstOrThrow(() => notFound("Slide"));
		return toSlide(settings, row);
	});

export const deleteSlide = (context: Context, id: string): Promise<Slide> =>
	changeSlides(context, async ({ db, settings }) => {
		const row = await db
			.deleteFrom("slides")
			.where("id", "=", id)
			.returningAll()
			.executeTakeFirstOrThrow(() => notFound("Slide"));
		await sql`update slides set position = position - 1 where position > ${row.position}`.execute(db);
		return toSlide(settings, row);
	});

export const orderSlides = (outer: Context, ids: string[]): Promise<Page<Slide>> =>
	changeSlides(outer, async (context) => {
		const { items } = await listSlides(context);
		if (ids.length !== items.length || !items.every(({ id }) => ids.includes(id))) {
			throw conflict(
				"slides_changed",
				"The order must name every slide once. One may have been added or deleted",
			);
		}
		await sql`update slides set position = array_position(${ids}::uuid[], id)`.execute(context.db);
		return listSlides(context);
	});
