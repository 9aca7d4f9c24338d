import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsTall } from '../../hooks/useRoom';
import { useVerdict } from '../../hooks/useVerdict';
import { colors, space } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import StackPage from '../StackPage';
import ButtonPair, { useFitsPair } from './ButtonPair';

function Verdict({ urge, tools }) {
  const { t } = useTranslation();
  const { skip, goAhead } = useVerdict(urge);
  return (
    <View style={styles.verdict}>
      {tools}
      <AppText variant="caption" color={colors.textSecondary} centered>
        {t('impulse.verdict.yourCall')}
      </AppText>
      <ButtonPair>
        <Button title={t('impulse.verdict.goAhead')} kind="secondary" onPress={goAhead} />
        <Button title={t('impulse.verdict.skip')} onPress={skip} />
      </ButtonPair>
    </View>
  );
}

/**
 * The frame of a screen that ends in "I'll skip it" or "Not this time". The two stay in reach below
 * the content, unless large text would have them crowd it out.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.urge
 * @param {import('react').ReactNode} [props.tools] Further buttons. They follow the content, or on
 *   a short screen join those two.
 * @param {unknown} props.subject The page scrolls back to its top whenever this changes.
 */
export default function VerdictPage({ title, urge, subject, tools, children }) {
  const isPinned = useFitsPair();
  const isTall = useIsTall();
  const scroller = useRef(null);
  useEffect(() => {
    scroller.current.scrollTo({ y: 0, animated: false });
  }, [subject]);

  const verdict = <Verdict urge={urge} tools={!isTall && tools} />;
  return (
    <StackPage title={title} scrolls={false} footer={isPinned && verdict}>
      <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
        {children}
        {isTall && tools}
        {!isPinned && verdict}
      </ScrollView>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.gutter },
  verdict: { gap: space.sm },
});
