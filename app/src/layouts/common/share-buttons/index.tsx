import type { ReactElement } from "react";

import { Button } from "../../../components/button.component";
import { copyText } from "../../../components/notice.component";
import { Row } from "../../../components/stack.component";
import { canShareText, shareText } from "../../../services/share.service";

interface ShareButtonsProps {
	/** What the text is, such as "Receipt". */
	what: string;
	text: string;
	onCopied?: () => void;
}

export const ShareButtons = ({ what, text, onCopied }: ShareButtonsProps): ReactElement => {
	const copy = (): void => {
		copyText(what, text);
		onCopied?.();
	};
	return (
		<Row>
			<Button
				grow
				appearance={canShareText ? "outline" : "filled"}
				label={`Copy ${what.toLowerCase()}`}
				onPress={copy}
			/>
			{canShareText && <Button grow label="Share" onPress={() => shareText(text)} />}
		</Row>
	);
};
