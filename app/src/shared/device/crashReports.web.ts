// The browser build is the sandbox's: its crashes go to the console only.
export const reportCrash = (error: unknown): void => console.error(error);
