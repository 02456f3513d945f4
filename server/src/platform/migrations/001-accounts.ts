export const accounts = String.raw`
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- Text as searches and sorted lists compare it.
create function fold(text) returns text language sql immutable strict parallel safe
	return lower(unaccent('unaccent'::regdictionary, $1));

create domain phone as text
	check (value ~ '^\+?[0-9 ]+$' and length(translate(value, '+ ', '')) between 7 and 15);

create table branches (
	id uuid primary key default gen_random_uuid(),
	code text not null constraint branches_code_unique unique check (code ~ '^[A-Z0-9]{2,10}$'),
	name text not null check (length(name) between 1 and 120),
	city text not null check (length(city) between 1 and 120),
	address text not null check (length(address) between 1 and 500),
	phone phone not null,
	manager_user_id uuid,
	status text not null default 'active' check (status in ('active', 'inactive')),
	created_at timestamptz(3) not null,
	updated_at timestamptz(3) not null
);

-- A percent holds from its month until the next row's. A branch's first row starts at -infinity.
create table branch_shares (
	branch_id uuid not null references branches,
	from_month date not null check (from_month = '-infinity' or extract(day from from_month) = 1),
	percent numeric(5, 2) not null check (percent between 0 and 100),
	primary key (branch_id, from_month)
);

create table users (
	id uuid primary key default gen_random_uuid(),
	name text not null check (length(name) between 1 and 120),
	email text not null constraint users_email_unique unique check (email = lower(btrim(email))),
	phone phone,
	role text not null check (role in ('admin', 'staff')),
	branch_id uuid references branches,
	active boolean not null default true,
	-- Null until an invitation has been accepted by the mail relay.
	password_hash text,
	-- Set while the password is a temporary one.
	password_expires_at timestamptz(3),
	created_at timestamptz(3) not null,
	constraint only_staff_have_a_branch check ((role = 'staff') = (branch_id is not null))
);
create index users_by_branch on users (branch_id);
create index users_by_name on users (fold(name), id);

alter table branches add foreign key (manager_user_id) references users;

create table sessions (
	id uuid primary key default gen_random_uuid(),
	user_id uuid not null references users,
	expires_at timestamptz(3) not null
);
create index sessions_by_user on sessions (user_id);

create table token_pairs (
	access_hash bytea primary key,
	access_expires_at timestamptz(3) not null,
	refresh_hash bytea not null unique,
	session_id uuid not null references sessions on delete cascade,
	used boolean not null default false
);
create index token_pairs_by_session on token_pairs (session_id);

create table password_guesses (
	email text not null,
	source text not null,
	count integer not null,
	expires_at timestamptz(3) not null,
	primary key (email, source)
);

create table idempotency_keys (
	user_id uuid not null,
	key text not null,
	fingerprint bytea not null,
	reply text,
	created_at timestamptz(3) not null,
	primary key (user_id, key)
);
`;
