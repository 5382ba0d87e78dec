import { cardsQuery, cardView } from '@chalkbridge/rules/cards';
import { pageOf } from '@chalkbridge/rules/paging';

export function cardRoutes(routes, cards) {
  routes.get(
    '/cards',
    {
      summary: 'What the cards in messages show me. One that I may not see is left out',
      query: cardsQuery,
      returns: pageOf(cardView),
    },
    ({ member, query }) => cards.resolve(member, query.keys),
  );
}
