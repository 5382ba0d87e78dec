import { memo } from 'react';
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

/** Spares a card from being drawn again with its list, unless its props, the language or the time changed. */
export default function SteadyCard({ children }) {
  const wording = `${i18n.language} ${Math.floor(Date.now() / MINUTE_MS)}`;
  return <Remembered card={children} wording={wording} />;
}
