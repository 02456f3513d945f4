import type {
	Branch,
	ComplaintDetail,
	Dashboard,
	PendingCash,
	Receipt,
	Revenue,
	Slide,
	Thread,
	User,
} from "@branchwell/contract";

export const NOW = "2027-01-07T15:00:00.000Z";

const NORTH = { branchId: "00000000-0000-4000-8000-000000000001", branchName: "North" };

export const ADMIN: User = {
	id: "00000000-0000-4000-8000-000000000002",
	authId: "admin",
	name: "Ada Admin",
	email: "ada@example.com",
	phone: null,
	role: "admin",
	branchId: null,
	branchName: null,
	active: true,
	mustChangePassword: false,
	invitation: null,
	createdAt: NOW,
};

export const STAFF: User = {
	...ADMIN,
	...NORTH,
	id: "00000000-0000-4000-8000-000000000003",
	name: "Sam Staff",
	email: "sam@example.com",
	role: "staff",
};

export const BRANCH: Branch = {
	id: NORTH.branchId,
	code: "NOR",
	name: "North",
	city: "Exampleton",
	address: "1 Sample Street",
	phone: "555 010 0100",
	managerUserId: null,
	managerName: null,
	revenueSharePercent: "30.00",
	status: "active",
	openComplaints: 1,
	revenueThisMonth: "1000.00",
	createdAt: NOW,
	updatedAt: NOW,
};

export const COMPLAINT: ComplaintDetail = {
	...NORTH,
	id: "complaint",
	number: "C-000002",
	assigneeUserId: STAFF.id,
	assigneeName: STAFF.name,
	assigneePhone: null,
	customerName: "Cora Customer",
	customerPhone: "+1 555 010 4477",
	address: "14 Orchard Lane",
	category: "repair",
	description: "Split unit drips indoors",
	status: "in_progress",
	cancelReason: null,
	chargedAmount: null,
	paymentMethod: null,
	collectedByUserId: null,
	collectedByName: null,
	cashSettled: false,
	settlementId: null,
	settledAt: null,
	settledBy: null,
	settledByName: null,
	settlementNote: null,
	createdAt: NOW,
	assignedAt: NOW,
	completedAt: null,
	cancelledAt: null,
	updatedAt: NOW,
	version: 3,
	earlierComplaints: 0,
	events: [],
	notes: [],
};

export const DASHBOARD: Dashboard = {
	open: { new: 0, assigned: 0, in_progress: 1 },
	overdue: 0,
	oldestOverdueAt: null,
	revenueThisMonth: "1000.00",
	revenueByDay: ["1000.00"],
	lastMonth: { from: "2026-12-01", to: "2026-12-07", revenue: "800.00", byDay: ["800.00"] },
	pendingCash: "1000.00",
	oldCash: "0.00",
	unreadChats: 0,
	unreadByType: { branch: 0, support: 0 },
	today: { logged: 1, completed: 1, handedIn: "0.00" },
	attention: [],
	firstStep: null,
	myJobs: [COMPLAINT],
	myJobCount: 1,
	myCash: "1000.00",
};

const CASH = {
	...NORTH,
	userId: STAFF.id,
	total: "1000.00",
	entries: [
		{
			complaintId: "paid",
			number: "C-000001",
			customerName: "Pat Paid",
			amount: "1000.00",
			ageDays: 0,
			version: 4,
		},
	],
};

export const PENDING_CASH: PendingCash = {
	total: CASH.total,
	oldTotal: "0.00",
	items: [{ ...CASH, name: STAFF.name, active: true }],
	nextCursor: null,
};

export const RECEIPT: Receipt = {
	...CASH,
	id: "receipt",
	number: "S-000001",
	userName: STAFF.name,
	receivedByUserId: ADMIN.id,
	receivedByName: ADMIN.name,
	note: null,
	settledAt: NOW,
	undoneAt: null,
	undoneByName: null,
	undoReason: null,
};

const SHARES = { revenue: "1000.00", branchShare: "300.00", companyShare: "700.00" };

export const REVENUE: Revenue = {
	...SHARES,
	from: "2027-01-01",
	to: "2027-01-31",
	branches: [{ ...SHARES, branchId: BRANCH.id, name: BRANCH.name, percents: ["30.00"] }],
};

export const THREAD: Thread = {
	...NORTH,
	id: "00000000-0000-4000-8000-000000000004",
	type: "branch",
	complaintId: null,
	complaintNumber: null,
	title: "Head office",
	status: "open",
	lastMessageAt: NOW,
	lastMessage: null,
	lastSeq: 0,
	lastReadSeq: 0,
	adminReadSeq: 0,
	staffReadSeq: 0,
	unreadCount: 0,
};

export const SLIDE: Slide = {
	id: "slide",
	position: 1,
	title: "Welcome",
	body: "We will call you.",
	imageUrl: null,
	active: true,
	updatedAt: NOW,
};
