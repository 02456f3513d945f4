export const onboarding = String.raw`
create table images (
	id uuid primary key default gen_random_uuid(),
	jpeg bytea not null,
	created_at timestamptz(3) not null
);

create table slides (
	id uuid primary key default gen_random_uuid(),
	position integer not null check (position >= 1) unique deferrable,
	title text not null check (length(title) between 1 and 60),
	body text not null check (length(body) between 1 and 300),
	image_id uuid constraint slides_image_exists references images,
	active boolean not null default true,
	updated_at timestamptz(3) not null
);
`;
