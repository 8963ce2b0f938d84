import { PROJECT_DIRECTORY, runMain } from '../dev/processes';
import { generateNativeProjects } from './native/prebuild';

runMain(() => generateNativeProjects(PROJECT_DIRECTORY));
