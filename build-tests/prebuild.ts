import { runExpo } from '../scripts/run-expo';

/** With `PREBUILT=1`, the tests read the projects that are already there. */
export default function prebuild(): void {
  if (!process.env.PREBUILT) runExpo(['prebuild', '--no-install', '--clean']);
}
