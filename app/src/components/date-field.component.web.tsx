import { companyDateSchema } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import type { DateFieldProps } from "./date-field.model";
import { FieldFrame } from "./field.component";
import { FONTS, useColours } from "./look";

export const DateField = ({ label, value, onChange }: DateFieldProps): ReactElement => {
	const colourOf = useColours();
	// A date being typed passes through years such as 0002, which are not passed on.
	const [typed, setTyped] = useState<string>();
	const change = (date: string): void => {
		setTyped(date);
		if (companyDateSchema.safeParse(date).success) onChange(date);
	};
	return (
		<FieldFrame label={label}>
			<input
				type="date"
				aria-label={label}
				value={typed ?? value}
				onChange={(event) => change(event.target.value)}
				onBlur={() => setTyped(undefined)}
				style={{
					boxSizing: "border-box",
					width: "100%",
					height: 52,
					padding: "0 16px",
					border: `1px solid ${colourOf("outline")}`,
					borderRadius: 8,
					background: "none",
					color: colourOf("text"),
					colorScheme: "light dark",
					font: `16px ${FONTS.regular}`,
				}}
			/>
		</FieldFrame>
	);
};
