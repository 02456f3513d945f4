import type { User } from "@branchwell/contract";
import type { FastifyBaseLogger } from "fastify";
import sharp from "sharp";

import { saveAdmin } from "../../server/src/auth/first-admin";
import { hashPassword } from "../../server/src/auth/passwords";
import { createBranch, editBranch } from "../../server/src/branches/save-branch";
import { storeImage } from "../../server/src/onboarding/images";
import { addSlide } from "../../server/src/onboarding/slides";
import { type Context, inTransaction, type Services } from "../../server/src/platform/context";
import { createUser } from "../../server/src/users/create-user";
import { selectUsers } from "../../server/src/users/user-queries";
import { BRANCHES, emailOf, SAMPLE_ADMIN, SAMPLE_PASSWORD, SECOND_ADMIN, SLIDES, STREETS } from "./cast";
import { playConversations } from "./conversations";
import { playHistory } from "./history";
import { DAY, type Stage, type Team } from "./stage";

const slidePicture = (drawing: string): Promise<Buffer> =>
	sharp(
		Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 80 60">
			<rect width="80" height="60" fill="#1B3A78"/><circle cx="57" cy="17" r="9" fill="#F2A922"/>
			<path d="${drawing}" fill="none" stroke="white" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
		</svg>`),
	)
		.png()
		.toBuffer();

const foundCompany = async (office: Context): Promise<Team[]> => {
	let line = 100;
	const nextPhone = (): string => `+1 555 010 0${line++}`;
	const hire = (name: string, branchId?: string): Promise<User> =>
		createUser(office, {
			name,
			email: emailOf(name),
			phone: nextPhone(),
			role: branchId ? "staff" : "admin",
			branchId,
		});

	await hire(SECOND_ADMIN);
	const teams: Team[] = [];
	for (const [place, { staff: names, share, ...branch }] of BRANCHES.entries()) {
		const { id: branchId } = await createBranch(office, {
			...branch,
			address: `1 ${STREETS[place]}`,
			phone: nextPhone(),
			revenueSharePercent: share,
		});
		const staff: User[] = [];
		for (const name of names) staff.push(await hire(name, branchId));
		await editBranch(office, branchId, { managerUserId: staff[1]?.id });
		teams.push({ branchId, staff });
	}
	await office.db
		.updateTable("users")
		.set({ passwordHash: await hashPassword(SAMPLE_PASSWORD), passwordExpiresAt: null })
		.execute();

	for (const { drawing, ...slide } of SLIDES) {
		await addSlide(office, { ...slide, imageUrl: await storeImage(office, await slidePicture(drawing)) });
	}
	return teams;
};

/** Fills an empty database with the sample company, whole or not at all. */
export const addSampleCompany = (outer: Services, log: FastifyBaseLogger): Promise<void> =>
	inTransaction(outer, async (services) => {
		const now = services.clock.now();
		await saveAdmin(services, SAMPLE_ADMIN);
		const admin = await selectUsers(services.db, now).executeTakeFirstOrThrow();
		const as: Stage["as"] = (user, time) => ({
			...services,
			log,

			clock: { now: () => new Date(time) },
			actor: { ...user, sessionId: "", accessExpiresAt: "" },
		});

		const stage = {
			now: now.getTime(),
			admin,
			as,
			teams: await foundCompany(as(admin, now.getTime() - 91 * DAY)),
		};
		await playHistory(stage);
		await playConversations(stage);
	});
