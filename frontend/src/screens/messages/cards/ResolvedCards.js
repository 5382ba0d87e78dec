import { cardKey } from '@chalkbridge/rules/cards';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useCardsQuery } from '../../../api/cards';

const CardsContext = createContext();

/** Reads the cards of all these messages at once, and again whenever the member comes back. */
export function ResolvedCards({ messages, children }) {
  const keys = [...new Set(messages.flatMap(({ card }) => (card ? cardKey(card) : [])))];
  const { data } = useCardsQuery(keys, { skip: !useIsFocused() || keys.length === 0 });
  return <CardsContext value={data}>{children}</CardsContext>;
}

/** A card is undefined until it is known, and null when it is no longer available. */
export function useCard(reference, isSent) {
  const key = cardKey(reference);
  const ofMessages = use(CardsContext);
  const { data: alone } = useCardsQuery([key], { skip: isSent });
  return { ...alone, ...ofMessages }[key];
}
