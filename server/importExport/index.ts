export { parseScoreFile } from './parsing/parseScoreFile';
