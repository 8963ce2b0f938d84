export { buildServer as default } from './serverCommands';
