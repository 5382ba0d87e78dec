import { readFileSync } from 'node:fs';
import path from 'node:path';

const fromFrontend = (_key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `../frontend/${value.slice(2)}` : value;

export default ({ projectRoot }) => {
  const appJson = readFileSync(path.join(projectRoot, '../frontend/app.json'), 'utf8');
  return JSON.parse(appJson, fromFrontend).expo;
};
