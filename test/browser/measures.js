/** The bytes that crossed the network so far, for files whose names end so. */
export const bytesFetched = (page, ending) =>
  page.evaluate(
    (wanted) =>
      performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith(wanted))
        .reduce((sum, file) => sum + file.encodedBodySize, 0),
    ending,
  );

const THREAD_CARD = 'button:has([role="img"][aria-label*="repl"])';

/** Scrolls the forum until `count` threads have been drawn, and gives the most that were mounted at once. */
export const mostThreadsMounted = (page, count) =>
  page
    .locator(THREAD_CARD)
    .first()
    .evaluate(
      async (firstCard, [selector, wanted]) => {
        let list = firstCard;
        while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
        const drawn = new Set();
        const giveUp = AbortSignal.timeout(100_000);
        let most = 0;
        while (drawn.size < wanted) {
          giveUp.throwIfAborted();
          list.scrollTop += list.clientHeight * 3;
          await new Promise(requestAnimationFrame);
          const cards = list.querySelectorAll(selector);
          cards.forEach((card) => drawn.add(card));
          most = Math.max(most, cards.length);
        }
        return most;
      },
      [THREAD_CARD, count],
    );
