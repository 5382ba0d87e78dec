import Pill, { pillStyles } from './Pill';
import Touchable from './Touchable';

/** A pill that is chosen or not, in the `role` of a checkbox, a radio button or a tab. */
export default function PillButton({ role = 'checkbox', title, selected, onPress }) {
  const state = { [role === 'tab' ? 'aria-selected' : 'aria-checked']: Boolean(selected) };
  return (
    <Touchable role={role} {...state} onPress={onPress} style={pillStyles.item}>
      <Pill label={title} selected={selected} />
    </Touchable>
  );
}
