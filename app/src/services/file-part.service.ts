/** React Native's FormData takes a file's address where a browser's takes its bytes. */
export const filePart = async (uri: string, format: string): Promise<Blob> =>
	({ uri, name: `slide.${format}`, type: `image/${format}` }) as unknown as Blob;
