import { cloneElement, memo, useLayoutEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import i18n from '../../locales';
import { MINUTE_MS } from '../../utils/durations';

const Remembered = memo(
  function Remembered({ card }) {
    return card;
  },
  (before, now) =>
    before.wording === now.wording &&
    before.card?.type === now.card?.type &&
    shallowEqual(before.card?.props, now.card?.props),
);

const isHandler = ([name, value]) => /^on[A-Z]/.test(name) && typeof value === 'function';

/** A list writes its cards' handlers anew each time, so the card gets lasting ones that call the latest. */
function useLastingHandlers(card) {
  const { current: kept } = useRef({ handlers: {} });
  useLayoutEffect(() => {
    kept.props = card?.props;
  });
  if (!card) return card;
  const lasting = ([name]) => [
    name,
    (kept.handlers[name] ??= (...event) => kept.props?.[name]?.(...event)),
  ];
  return cloneElement(
    card,
    Object.fromEntries(Object.entries(card.props).filter(isHandler).map(lasting)),
  );
}

/** Spares a card from being drawn again with its list, unless its props, the language or the time changed. */
export default function SteadyCard({ children }) {
  const wording = `${i18n.language} ${Math.floor(Date.now() / MINUTE_MS)}`;
  return <Remembered card={useLastingHandlers(children)} wording={wording} />;
}
