import { runMain } from '../dev/processes';
import { checkAutolinking } from './native/autolinking';
import { runCodegen } from './native/codegen';
import { checkPermissions } from './native/permissions';
import { checkGeneratedProjects } from './native/prebuild';

runMain(async () => {
  await runCodegen();
  const results = await Promise.all([
    checkAutolinking(),
    checkPermissions(),
    checkGeneratedProjects(),
  ]);
  const problems = results.flat();
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('Codegen, autolinking, permissions and the generated projects passed their checks.');
});
