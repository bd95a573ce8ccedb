/** Console warnings and errors. Any that a test leaves here fail it. */
export const complaints: string[] = [];
