const UNPLACED = Number.MAX_SAFE_INTEGER;

const inOrder = (one, other) => one.place - other.place;
const isPlaced = ({ place }) => place !== UNPLACED;

/**
 * The unsent messages in the device's storage. Each has a key of its own, so that two browser tabs
 * never write over each other. A change shows at once, and holds in memory if the storage is full.
 */
export function openShelf({ storage, prefix, onChange }) {
  const unsaved = new Map();
  let saved = [];
  let told;
  let lastTurn = Promise.resolve();

  function entries() {
    const latest = new Map([...saved.map((entry) => [entry.uuid, entry]), ...unsaved]);
    return [...latest.values()].filter(Boolean).sort(inOrder);
  }

  // Each reading of the storage makes new objects, which would redraw the screen for nothing.
  function tellIfChanged() {
    const now = JSON.stringify(entries().map(({ place, ...shown }) => shown));
    if (now === told) return;
    told = now;
    onChange(entries());
  }

  async function read() {
    const stored = await Promise.all((await storage.keysUnder(prefix)).map(storage.read));
    saved = stored.filter(Boolean);
  }

  const inTurn = (work) =>
    (lastTurn = lastTurn.then(work).catch(console.error).then(tellIfChanged));

  function show(uuid, entry) {
    unsaved.set(uuid, entry);
    tellIfChanged();
  }

  async function save(uuid, entry) {
    await (entry ? storage.write(prefix + uuid, entry) : storage.remove(prefix + uuid));
    await read();
    if (unsaved.get(uuid) === entry) unsaved.delete(uuid);
  }

  function set(uuid, entry) {
    show(uuid, entry);
    return inTurn(() => save(uuid, entry));
  }

  /** Its place comes from the storage, since a clock can go back and another tab may have added more. */
  function add(message) {
    show(message.uuid, { ...message, place: UNPLACED });
    inTurn(read);
    return inTurn(() => {
      const entry = { ...message, place: (entries().findLast(isPlaced)?.place ?? 0) + 1 };
      unsaved.set(entry.uuid, entry);
      return save(entry.uuid, entry);
    });
  }

  return {
    next: () => entries().find((entry) => isPlaced(entry) && !entry.refusal),
    reload: () => inTurn(read),
    add,
    markRefused: (entry, refusal) => set(entry.uuid, { ...entry, refusal }),
    remove: (uuid) => set(uuid, null),
  };
}
