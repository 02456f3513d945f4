export const customers = String.raw`
create table customer_links (
	token_hash bytea primary key,
	thread_id uuid not null references threads,
	created_at timestamptz(3) not null
);
create index customer_links_by_thread on customer_links (thread_id);
`;
