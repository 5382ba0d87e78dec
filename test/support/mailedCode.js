import { eventually } from './eventually.js';

export const codeIn = (mail) => mail.text.match(/^\d{8}$/m)?.[0];

/** Runs `ask`, and gives the code that it causes to be mailed to `address`. */
export async function mailedCode(server, address, ask) {
  const codes = () => server.inbox.to(address).map(codeIn).filter(Boolean);
  await server.finishTasks();
  const earlier = codes().length;
  await ask();
  return eventually(() => codes()[earlier], `a code for ${address}`);
}
