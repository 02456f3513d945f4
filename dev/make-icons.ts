// Draws the app's icons from the one logo.
import sharp from "sharp";

import colours from "../app/src/app/light.json";

const TREE = `
	<path d="M50 80V30M50 60C38 60 29 54 29 42M50 60C62 60 71 54 71 42" fill="none"
		stroke="${colours["colour-on-primary"]}" stroke-width="6" stroke-linecap="round"/>
	<g fill="${colours["colour-accent"]}">
		<circle cx="50" cy="26" r="7.5"/><circle cx="29" cy="39" r="7.5"/><circle cx="71" cy="39" r="7.5"/>
	</g>`;

const ground = (radius: number): string =>
	`<rect width="100" height="100" rx="${radius}" fill="${colours["colour-primary"]}"/>`;

const draw = (name: string, size: number, shapes: string): Promise<unknown> =>
	sharp(
		Buffer.from(
			`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`,
		),
	)
		.png({ palette: true })
		.toFile(`app/src/assets/${name}.png`);

await draw("icon", 1024, ground(0) + TREE);
await draw("logo", 512, ground(24) + TREE);
// Android crops an adaptive icon to its middle two thirds.
await draw("adaptive-icon", 1024, `<g transform="translate(17 17) scale(0.66)">${TREE}</g>`);
