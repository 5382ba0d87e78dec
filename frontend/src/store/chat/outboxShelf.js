const inOrder = (one, other) => one.queuedAt - other.queuedAt || (one.uuid < other.uuid ? -1 : 1);

/**
 * The unsent messages in the device's storage. Each has a key of its own, so that two browser tabs
 * never write over each other. A change shows at once, and holds in memory if the storage is full.
 */
export function openShelf({ storage, prefix, onChange }) {
  const unsaved = new Map();
  let saved = [];
  let lastTurn = Promise.resolve();

  function entries() {
    const latest = new Map([...saved.map((entry) => [entry.uuid, entry]), ...unsaved]);
    return [...latest.values()].filter(Boolean).sort(inOrder);
  }

  async function read() {
    const stored = await Promise.all((await storage.keysUnder(prefix)).map(storage.read));
    saved = stored.filter(Boolean);
  }

  const inTurn = (work) =>
    (lastTurn = lastTurn
      .then(work)
      .catch(console.error)
      .then(() => onChange(entries())));

  function set(uuid, entry) {
    unsaved.set(uuid, entry);
    onChange(entries());
    return inTurn(async () => {
      await (entry ? storage.write(prefix + uuid, entry) : storage.remove(prefix + uuid));
      await read();
      if (unsaved.get(uuid) === entry) unsaved.delete(uuid);
    });
  }

  return {
    entries,
    reload: () => inTurn(read),
    put: (entry) => set(entry.uuid, entry),
    remove: (uuid) => set(uuid, null),
  };
}
