export const STYLES = `
:root {
	color-scheme: light dark;
	--primary: #1B3A78; --ground: #F3F5FA; --card: #FFFFFF; --line: #DFE4EE; --text: #1B2236; --hint: #5B6680;
	--open: #0B5CAD; --open-ground: #E3F0FC; --done: #12693F; --done-ground: #E0F4E9;
}
@media (prefers-color-scheme: dark) {
	:root {
		--primary: #9DB8F2; --ground: #101626; --card: #1A2238; --line: #2C3654; --text: #EEF1F8; --hint: #A3AEC6;
		--open: #8EC5FA; --open-ground: #16324F; --done: #7FD9A7; --done-ground: #143828;
	}
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--ground); color: var(--text); font: 16px/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
header { padding: 16px; background: var(--card); border-bottom: 1px solid var(--line); font-size: 18px; font-weight: 700; text-align: center; }
main { max-width: 600px; margin: auto; padding: 4px 16px 24px; }
section { margin-top: 12px; padding: 16px; background: var(--card); border: 1px solid var(--line); border-radius: 12px; }
h1, h2 { font-size: 18px; }
p { white-space: pre-wrap; }
small, .hint { color: var(--hint); }
.hint { margin-top: 8px; }
.title { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; justify-content: space-between; }
.status { padding: 2px 12px; border-radius: 99px; background: var(--open-ground); color: var(--open); font-size: 14px; font-weight: 600; }
.completed { background: var(--done-ground); color: var(--done); }
.cancelled { background: var(--line); color: var(--text); }
ol { display: flex; flex-direction: column; align-items: flex-start; padding: 0; list-style: none; }
li { max-width: 85%; margin-top: 12px; padding: 8px 12px; background: var(--ground); border-radius: 14px; }
.mine { align-self: flex-end; background: var(--primary); }
.mine, .mine small { color: var(--card); }
label { display: block; margin: 16px 0 4px; font-size: 14px; font-weight: 600; }
textarea { width: 100%; padding: 12px; background: none; color: inherit; border: 1px solid var(--hint); border-radius: 8px; font: inherit; resize: vertical; }
button { width: 100%; min-height: 52px; margin-top: 8px; background: var(--primary); color: var(--card); border: 0; border-radius: 26px; font: inherit; font-weight: 700; }
a { display: inline-block; padding: 12px 0; color: var(--primary); font-weight: 600; }
img { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: contain; margin-bottom: 12px; border-radius: 8px; }
`;
