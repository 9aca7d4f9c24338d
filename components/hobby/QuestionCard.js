import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useLanguage } from '../../context/TypeContext';
import { space } from '../../styles/theme';
import AppText from '../AppText';
import AnswerOption from './AnswerOption';

/** One question and its options. Key it by question, so that each starts scrolled to the top. */
export default function QuestionCard({ question, chosenId, isLocked, onChoose }) {
  const language = useLanguage();
  const text = question.text[language];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <ScrollView contentContainerStyle={styles.card}>
      <View style={styles.question}>
        <AppText role="heading" variant="title" maxScale={1.4}>
          {text}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={text} style={[styles.options, isLocked && styles.locked]}>
        {question.options.map((option) => (
          <AnswerOption
            key={option.id}
            emoji={option.emoji}
            label={option.text[language]}
            isChosen={option.id === chosenId}
            onPress={() => onChoose(option.id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.gutter, padding: space.gutter, paddingTop: space.md },
  // The question takes the spare height, which leaves the options under the thumb.
  question: { flexGrow: 1, justifyContent: 'center' },
  options: { gap: space.md },
  locked: { pointerEvents: 'none' },
});
