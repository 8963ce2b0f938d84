import path from 'node:path';
import { emailSchema } from '../validation/common.schemas.js';

function getSingleArgument(positionals: string[], usage: string): string {
  const [argument] = positionals;
  if (!argument || positionals.length > 1) throw new Error(`Usage: npm run ${usage}`);
  return argument;
}

/** npm runs a script in the package directory, and sets INIT_CWD to where the operator typed it. */
export function parseDirectoryArgument(positionals: string[], usage: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', getSingleArgument(positionals, usage));
}

export function parseEmailArgument(positionals: string[], usage: string): string {
  const argument = getSingleArgument(positionals, usage);
  const { data: email } = emailSchema.safeParse(argument);
  if (!email) throw new Error(`"${argument}" is not an e-mail address.`);
  return email;
}
