import { createContext } from "react";

interface EnclosingSheet {
	/** It has finished opening. */
	isSettled: boolean;
	/** Tells it that another sheet covers it. Only a phone works that out by itself. */
	cover?: (covered: boolean) => void;
}

export const SheetContext = createContext<EnclosingSheet>({ isSettled: true });
