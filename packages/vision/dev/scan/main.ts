import { createTutor } from '../../src/tutor/index.ts';
import { locateDevOcrModels } from '../index.ts';
import { runScan } from './command.ts';

const { INIT_CWD, TUTOR_URL, TUTOR_MODEL } = process.env;
// npm runs a script from the project's root, but the paths were typed where the user stands.
if (INIT_CWD) process.chdir(INIT_CWD);

process.exitCode = await runScan(process.argv.slice(2), {
  async openVision(threads) {
    const [models, { createVision }] = await Promise.all([
      locateDevOcrModels(process.env, console.error),
      import('../../src/vision.ts'),
    ]);
    return createVision({ models, threads });
  },
  tutor: TUTOR_URL ? createTutor({ url: TUTOR_URL, model: TUTOR_MODEL }) : null,
  print: console.log,
  report: console.error,
});
