import { Children, createContext, use } from 'react';
import { Platform, Text } from 'react-native';
import { CJK, hanLanguageOf } from '../../utils/scripts';

export const HAN_RUN = new RegExp(`([${CJK}]+)`, 'u');

/** The language under discussion, which settles characters that the text alone does not. */
export const SubjectLanguage = createContext();

// A browser picks the face from `lang`. iOS needs it named, and Android goes by the phone's languages.
const FACES = Platform.select({
  ios: { ja: { fontFamily: 'Hiragino Sans' }, zh: { fontFamily: 'PingFang SC' } },
  default: {},
});

/** Marks only the characters, so that a screen reader keeps its voice for the words around them. */
export default function HanRuns({ words, children }) {
  const language = hanLanguageOf(words, use(SubjectLanguage));
  if (!language) return children;
  const mark = (part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} lang={language} style={FACES[language]}>
        {part}
      </Text>
    );
  return Children.map(children, (child) =>
    typeof child === 'string' ? child.split(HAN_RUN).map(mark) : child,
  );
}
