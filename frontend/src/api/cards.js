import { cardKey } from '@chalkbridge/rules/cards';
import { MAX_PAGE_SIZE } from '@chalkbridge/rules/paging';
import { addEndpoints } from '.';

/** Gives each of the keys its card, or null when the member may not see it. */
async function fetchCards(keys, _api, _options, send) {
  const cards = Object.fromEntries(keys.map((key) => [key, null]));
  for (let start = 0; start < keys.length; start += MAX_PAGE_SIZE) {
    const params = { keys: keys.slice(start, start + MAX_PAGE_SIZE).join() };
    const { data, error } = await send({ url: '/cards', params });
    if (error) return { error };
    for (const card of data.items) cards[cardKey(card)] = card;
  }
  return { data: cards };
}

const cardsApi = addEndpoints(['Cards'], (build) => ({
  cards: build.query({ queryFn: fetchCards, providesTags: ['Cards'] }),
}));

export const { useCardsQuery } = cardsApi;

/** Gives a card its title until the server answers, which offline may be a long time. */
export const cardSketched = (card) =>
  cardsApi.util.upsertQueryData('cards', [cardKey(card)], { [cardKey(card)]: card });
