export const chat = String.raw`
create table threads (
	id uuid primary key default gen_random_uuid(),
	type text not null check (type in ('branch', 'support')),
	branch_id uuid not null references branches,
	complaint_id uuid unique references complaints,
	status text not null default 'open' check (status in ('open', 'resolved')),
	last_seq integer not null default 0,
	admin_read_seq integer not null default 0,
	staff_read_seq integer not null default 0,
	-- Until there is a message, when the thread was made.
	last_message_at timestamptz(3) not null,
	constraint support_has_a_complaint check ((type = 'support') = (complaint_id is not null)),
	constraint only_support_is_resolved check (type = 'support' or status = 'open')
);
create unique index threads_one_per_branch on threads (branch_id) where type = 'branch';
create index threads_by_activity on threads (type, status, last_message_at, id);
create index threads_by_branch on threads (branch_id, status);
create index threads_open on threads (id) where status = 'open';

create table messages (
	id uuid not null default gen_random_uuid(),
	thread_id uuid not null references threads,
	seq integer not null,
	-- Null when the customer wrote.
	sender_user_id uuid references users,
	sender_name text not null,
	body text not null check (length(body) between 1 and 2000),
	client_id uuid not null,
	sent_at timestamptz(3) not null,
	primary key (thread_id, seq),
	constraint messages_sent_once unique (client_id)
);
create index messages_by_sender on messages (sender_user_id, thread_id, seq);

create table thread_reads (
	user_id uuid not null references users,
	thread_id uuid not null references threads,
	last_read_seq integer not null,
	last_read_at timestamptz(3) not null,
	primary key (user_id, thread_id)
);

create table customer_links (
	token_hash bytea primary key,
	thread_id uuid not null references threads,
	created_at timestamptz(3) not null
);
create index customer_links_by_thread on customer_links (thread_id);
`;
