import Text from './Text';

/** A heading within a screen, one level under the header's title. */
export default function Heading({ variant = 'title', ...props }) {
  return <Text variant={variant} role="heading" aria-level={2} {...props} />;
}
