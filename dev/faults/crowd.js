import { setTimeout as sleep } from 'node:timers/promises';
import { createDevice } from './device.js';
import { createDice } from './dice.js';
import { befriend, chat, DOINGS, hostWorkshop, signUp, startThread, upload } from './doings.js';

// As fast as a member's rate limits allow.
const LONGEST_PAUSE_MS = { doing: 1600, message: 500 };

const times = (count, make) => Promise.all(Array.from({ length: count }, make));

/** Members who keep writing until `finish`. The `ledger` holds all that the servers acknowledged. */
export async function gatherCrowd(stage, { seed, pairs }) {
  const ledger = {
    answers: 0,
    setbacks: 0,
    serverErrors: [],
    addresses: [],
    threads: [],
    replies: [],
    resources: [],
    messages: [],
    workshops: [],
    reminders: [],
    votes: new Set(),
    seats: new Set(),
  };
  let diceMade = 0;
  const newDice = () => createDice(`${seed}/${(diceMade += 1)}`);
  const addMember = () => signUp(createDevice(stage, ledger, newDice()), ledger);

  const host = await addMember();
  await times(3, () => startThread(host, ledger));
  ledger.workshops = await times(2, () => hostWorkshop(host, Math.ceil(pairs / 2)));
  const couples = await times(pairs, () => times(2, addMember));
  await Promise.all(couples.map((couple) => befriend(...couple)));
  const members = couples.flat();

  let isFinishing = false;
  async function repeat(act, device, longestPauseMs) {
    const dice = newDice();
    while (!isFinishing) {
      await act(device, ledger, dice);
      await sleep(dice.below(longestPauseMs), undefined, { signal: stage.signal });
    }
  }
  const doAnything = (device, _, dice) => dice.pick(DOINGS)(device, ledger, dice);
  // However few turns a slow machine leaves, each check then has something to examine.
  for (const act of new Set([...DOINGS, chat])) await act(members[0], ledger, newDice());
  let hasFinished = false;
  Promise.all(
    members.flatMap((device) => [
      repeat(doAnything, device, LONGEST_PAUSE_MS.doing),
      repeat(chat, device, LONGEST_PAUSE_MS.message),
    ]),
  ).then(() => (hasFinished = true), stage.fail);

  function untilMore(tally) {
    const goal = ledger[tally] + 2 * members.length;
    return stage.until(`members to have more ${tally}`, () => ledger[tally] >= goal);
  }

  return {
    ledger,
    host,
    members,
    addMember,
    upload: () => upload(host, ledger, newDice()),
    progress: () => untilMore('answers'),
    suffer: () => untilMore('setbacks'),

    finish() {
      isFinishing = true;
      return stage.until('the last writes', () => hasFinished);
    },
  };
}
