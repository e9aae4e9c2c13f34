/** The server's address, if the build was given one. Otherwise it is entered at sign-in. */
export const builtInServer: string | null = process.env.EXPO_PUBLIC_SERVER_URL ?? null;
