import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useConnectionsInfiniteQuery, usePeopleInfiniteQuery } from '../../api/network';
import { themedStyles } from '../../context/ThemeContext';
import useMember from '../../hooks/useMember';
import usePausedValue from '../../hooks/usePausedValue';
import { space, TOUCH_SIZE } from '../../styles/tokens';
import { isNamed } from '../../utils/names';
import Avatar from '../ui/Avatar';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { keepFocus } from './keepFocus';

const MOST_CHOICES = 8;
const PAUSE_MS = 250;

const firstPage = ({ data }) => data?.pages[0].items ?? [];

/** Many teachers share a name, so those `nearby` come first, then connections, then anyone. */
export default function MentionChoices({ typed, nearby = [], onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const member = useMember();
  const q = usePausedValue(typed.trim(), PAUSE_MS) || undefined;
  const connections = useConnectionsInfiniteQuery({ q, status: 'accepted', limit: MOST_CHOICES });
  const anyone = usePeopleInfiniteQuery({ q, limit: MOST_CHOICES }, { skip: !q });

  const fitting = [
    ...nearby,
    ...firstPage(connections).map(({ person }) => person),
    ...firstPage(anyone),
  ].filter((person) => person.userId !== member.id && isNamed(person, typed));
  const choices = [...new Map(fitting.map((person) => [person.userId, person])).values()];

  if (choices.length === 0 && typed) return null;
  return (
    <View
      role="group"
      aria-label={t('editor.tools.mention')}
      onMouseDown={keepFocus}
      style={styles.bar}
    >
      <ScrollView horizontal keyboardShouldPersistTaps="always">
        {choices.length === 0 && (
          <View style={styles.choice}>
            <Text tone="secondary">{t('editor.typeName')}</Text>
          </View>
        )}
        {choices.slice(0, MOST_CHOICES).map((person) => (
          <Touchable
            key={person.userId}
            label={person.displayName}
            onPress={() => onChoose(person)}
            style={styles.choice}
          >
            <Avatar person={person} size={28} />
            <Text variant="label" numberOfLines={1}>
              {person.displayName}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.background },
  choice: {
    minHeight: TOUCH_SIZE,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
  },
}));
