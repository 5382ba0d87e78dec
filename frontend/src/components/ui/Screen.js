import { ScrollView, StyleSheet } from 'react-native';
import { readableWidth, space } from '../../styles/tokens';

/** The scrolling body of a screen that is not a list. */
export default function Screen({ style, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenStyles.content, style]}
      {...props}
    />
  );
}

export const screenStyles = StyleSheet.create({
  content: { ...readableWidth, flexGrow: 1, gap: space.m, padding: space.m },
});
