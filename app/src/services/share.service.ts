import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export const canShareText = true;

export const shareText = (message: string): void => void Share.share({ message });

export const shareCsv = async (name: string, bytes: ArrayBuffer): Promise<void> => {
	const file = new File(Paths.cache, name);
	file.create({ overwrite: true });
	file.write(new Uint8Array(bytes));
	await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
};
