import { DocumentDirectoryPath, mkdir, readDir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';

/** Hands out unused paths in a folder that is emptied at each launch. */
export type Scratch = () => Promise<string>;

const TEMPORARY = TemporaryDirectoryPath.replace(/\/$/, '');

async function sweep(folder: string, names = /./): Promise<void> {
  await mkdir(folder);
  const leftovers = (await readDir(folder)).filter(({ name }) => names.test(name));
  await Promise.allSettled(leftovers.map(({ path }) => unlink(path)));
}

function openScratch(folder: string): Scratch {
  const swept = Promise.allSettled([sweep(folder)]);
  const launch = Date.now();
  let count = 0;
  return async () => {
    await swept;
    // The system may purge the cache while the app runs.
    await mkdir(folder);
    return `${folder}/${launch}-${count++}`;
  };
}

/** Beside the lasting files, so that moving one in is a rename. */
export function openStaging(): Scratch {
  return openScratch(`${DocumentDirectoryPath}/staging`);
}

/** In the cache, the only place that Android shares from. */
export function openCache(): Scratch {
  // Camera, album and printer leave their files here, GPS tags and all. No temporary address outlives a launch.
  void Promise.allSettled([sweep(TEMPORARY, /\.(jpe?g|png|webp|gif|hei[cf]|pdf)$/i)]);
  return openScratch(`${TEMPORARY}/scratch`);
}
