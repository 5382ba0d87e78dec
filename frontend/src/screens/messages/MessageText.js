import Text from '../../components/ui/Text';
import WebLink from '../../components/ui/WebLink';

// The punctuation that ends a sentence is no part of the address before it.
const ADDRESS =
  /(https?:\/\/(?:[^\s<>()。、，]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"。、，]|\([^\s<>()]*\)))/i;

export default function MessageText({ text, isMine }) {
  return (
    <Text selectable variant="reading" tone={isMine ? 'onPrimary' : 'text'}>
      {text.split(ADDRESS).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <WebLink key={index} href={part} tone={isMine ? 'onPrimary' : 'primary'}>
            {part}
          </WebLink>
        ),
      )}
    </Text>
  );
}
