import { apiClient } from "./api";

export const PASSWORD = "correct horse battery";
export const FIRST_ADMIN = { name: "Ada Admin", email: "ada@example.com", password: PASSWORD };

export const BRANCH = {
	city: "Exampleton",
	address: "1 Sample Street",
	phone: "+1 555 010 0100",
	revenueSharePercent: 30,
};

export const CUSTOMER = {
	customerName: "Cora Customer",
	customerPhone: "+1 555 010 4477",
	address: "14 Orchard Lane",
	category: "repair",
	description: "Split unit drips indoors",
};

export const temporaryPasswordIn = (mail) => /^Temporary password: (\S+)/m.exec(mail.text)[1];

const TEN_MINUTES = 600_000;

/** Makes a company's records the way its people would: through the routes. */
export const recordsOf = async ({ getUrl, now, mails }) => {
	const nobody = apiClient(getUrl);

	/** Signs in again whenever a test has moved the clock past the token's life. */
	const signIn = async (email, password = PASSWORD) => {
		let session;
		let since = -Infinity;
		const currentSession = () => {
			if (Math.abs(now() - since) > TEN_MINUTES) {
				since = now();
				session = nobody.post("/auth/login", { email, password });
			}
			return session;
		};
		const token = async () => (await currentSession()).accessToken;
		return { ...(await currentSession()).user, ...apiClient(getUrl, token), token };
	};
	const admin = await signIn(FIRST_ADMIN.email);

	const addUser = async (name, fields) => {
		const email = `${name.toLowerCase().replace(/\W+/g, ".").slice(0, 40)}@example.com`;
		await admin.post("/users", { name, email, phone: "+1 555 010 0199", ...fields });
		const currentPassword = temporaryPasswordIn(mails.findLast((mail) => mail.to === email));
		await (
			await signIn(email, currentPassword)
		).post("/auth/change-password", { currentPassword, newPassword: PASSWORD });
		return signIn(email);
	};
	const logComplaint = (branchId, fields = {}) =>
		admin.post("/complaints", { ...CUSTOMER, branchId, ...fields });
	const assignedJob = (staff, fields = {}) =>
		logComplaint(staff.branchId, { assigneeUserId: staff.id, ...fields });
	const startedJob = async (staff, fields = {}) =>
		staff.post(`/complaints/${(await assignedJob(staff, fields)).id}/transition`, { status: "in_progress" });

	return {
		nobody,
		admin,
		signIn,
		addBranch: (name, fields = {}) =>
			admin.post("/branches", { ...BRANCH, name, code: name.replace(/\W/g, "").slice(0, 10), ...fields }),
		addStaff: (name, branch) => addUser(name, { role: "staff", branchId: branch.id }),
		addAdmin: (name) => addUser(name, { role: "admin" }),
		logComplaint,
		assignedJob,
		startedJob,
		completedJob: async (staff, chargedAmount, paymentMethod = "cash", fields = {}) =>
			staff.post(`/complaints/${(await startedJob(staff, fields)).id}/transition`, {
				status: "completed",
				chargedAmount,
				paymentMethod,
			}),
		settle: async (...jobs) =>
			(await admin.post("/pending-cash/settle", { complaintIds: jobs.map(({ id }) => id) })).items,
		threadOf: async (branch) => (await admin.get(`/threads?type=branch&branchId=${branch.id}`)).items[0],
	};
};

/** Two branches: Sam and Kim work at North, Hal at Harbour. */
export const withStaff = async (company) => {
	const [north, harbour] = await Promise.all([company.addBranch("North"), company.addBranch("Harbour")]);
	const [sam, kim, hal] = await Promise.all([
		company.addStaff("Sam Staff", north),
		company.addStaff("Kim Staff", north),
		company.addStaff("Hal Staff", harbour),
	]);
	return { ...company, north, harbour, sam, kim, hal };
};
