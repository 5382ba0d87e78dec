import IconButton from './IconButton';

export default function Checkbox({ checked, ...props }) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={checked}
      icon={checked ? 'checkbox' : 'square-outline'}
      tone={checked ? 'primary' : 'secondary'}
      {...props}
    />
  );
}
