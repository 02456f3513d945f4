export const canShareText = "share" in navigator;

// The browser reports closing its share sheet as a failure.
export const shareText = (text: string): void => void navigator.share({ text }).catch(() => undefined);

export const shareCsv = async (name: string, bytes: ArrayBuffer): Promise<void> => {
	const link = document.createElement("a");
	link.href = URL.createObjectURL(new Blob([bytes], { type: "text/csv" }));
	link.download = name;
	link.click();
	URL.revokeObjectURL(link.href);
};
