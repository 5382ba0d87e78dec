/** Gives a function that starts `work`. However often it is called meanwhile, one more run follows. */
export function oneAtATime(work) {
  let running;
  let isDue = false;

  async function runWhileDue(...details) {
    try {
      while (isDue) {
        isDue = false;
        await work(...details);
      }
    } finally {
      running = undefined;
    }
  }

  return (...details) => {
    isDue = true;
    return (running ??= runWhileDue(...details));
  };
}
