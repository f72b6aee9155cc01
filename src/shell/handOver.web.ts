const RELOADED = 'reloadedForDatabase';
const RELEASE_MS = 500;

/**
 * After a reload, the last page's SQLite worker can hold the database a moment longer. expo-sqlite cannot
 * try again within a page, so the first refusal reloads it once, and only a second one is reported.
 */
export async function afterHandOver<T>(opening: Promise<T>): Promise<T> {
  const isSecondTry = sessionStorage.getItem(RELOADED) !== null;
  sessionStorage.removeItem(RELOADED);
  try {
    return await opening;
  } catch (error) {
    if (isSecondTry || !String(error).includes('NoModificationAllowedError')) throw error;
    sessionStorage.setItem(RELOADED, 'yes');
    return new Promise(() => setTimeout(() => location.reload(), RELEASE_MS));
  }
}
