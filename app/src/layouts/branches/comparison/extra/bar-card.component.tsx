import type { ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";

import { SectionCard } from "../../../../components/card.component";
import { Fact } from "../../../../components/list-row.component";
import { useColours } from "../../../../components/look";
import { Stack } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";

const BAR_HEIGHT = 10;

interface BarCardProps {
	title: string;
	note?: string;
	bars: { id: string; name: string; label: string; size: number }[];
}

export const BarCard = ({ title, note, bars }: BarCardProps): ReactElement => {
	const colourOf = useColours();
	const longest = Math.max(...bars.map(({ size }) => size)) || 1;
	return (
		<SectionCard title={title} aside={note ? <Text kind="caption">{note}</Text> : null}>
			{bars.map(({ id, name, label, size }) => (
				<Stack key={id} gap={4}>
					<Fact label={name} value={label} />
					<Svg aria-hidden width="100%" height={BAR_HEIGHT}>
						<Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colourOf("primary-ground")} />
						<Rect
							width={`${(size / longest) * 100}%`}
							height={BAR_HEIGHT}
							rx={BAR_HEIGHT / 2}
							fill={colourOf("primary")}
						/>
					</Svg>
				</Stack>
			))}
		</SectionCard>
	);
};
