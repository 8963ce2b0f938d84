import path from 'node:path';
import { checkCatalog } from '../catalog-files/check-catalog.js';
import { readCatalog } from '../catalog-files/read-catalog.js';

const [directory = path.join(import.meta.dirname, '../../catalog')] = process.argv.slice(2);
const { isValid, report } = checkCatalog(
  await readCatalog(path.resolve(process.env.INIT_CWD ?? '', directory)),
);
console.log(report);
process.exitCode = isValid ? 0 : 1;
