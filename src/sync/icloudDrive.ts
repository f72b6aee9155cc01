import type { CloudStorage } from 'react-native-cloud-storage';
import { diaryFileName, FULL_BYTES, parseFile, type DiaryFile, type FileContent } from './icloudFile';
import { TimeoutError, withTimeout } from './time';

const TIMEOUT_MS = 35_000;

/** Each diary file's size and time, or null while it has none on this phone. */
export type Listing = Map<string, string | null>;

/** The library's calls, each with a timeout, in terms of diary files. They lie in the container's root. */
export function createDrive(connect: () => CloudStorage) {
  let cloud: CloudStorage | undefined;
  const call = async <T>(job: (cloud: CloudStorage) => Promise<T>) =>
    withTimeout(job((cloud ??= connect())), TIMEOUT_MS);

  /** A refusal is an answer about one file. Silence fails the pass, since later calls would hang too. */
  const attempt = <T>(job: (cloud: CloudStorage) => Promise<T>) =>
    call(job).catch((error: unknown) => {
      if (error instanceof TimeoutError) throw error;
      return null;
    });

  const download = (name: string) => attempt((c) => c.triggerSync(name));

  return {
    /** False without the native module (Expo Go), an account, or a container. */
    async isAvailable() {
      const signedIn = await attempt((c) => c.isCloudAvailable());
      return signedIn === true && (await attempt((c) => c.exists('/'))) !== null;
    },

    async list(): Promise<Listing> {
      const names = new Set(
        (await call((c) => c.readdir('/'))).flatMap((entry) => diaryFileName(entry) ?? []),
      );
      const described = [...names].map(async (name) => {
        const stat = await attempt((c) => c.stat(name));
        // A file that is not full may have grown on another phone.
        if (!stat || stat.size < FULL_BYTES) await download(name);
        return [name, stat && `${stat.size} ${stat.mtimeMs}`] as const;
      });
      return new Map(await Promise.all(described));
    },

    async read(name: string): Promise<FileContent> {
      const content = parseFile((await attempt((c) => c.readFile(name))) ?? '');
      if (content === 'undownloaded' || content === 'torn') await download(name);
      return content;
    },

    write: (name: string, file: DiaryFile) => call((c) => c.writeFile(name, JSON.stringify(file))),
    remove: (name: string) => call((c) => c.unlink(name)),
  };
}

export type Drive = ReturnType<typeof createDrive>;
