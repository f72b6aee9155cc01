/** An iPhone runs one copy of the app, so the database is never still in use. */
export const afterHandOver = <T>(opening: Promise<T>) => opening;
