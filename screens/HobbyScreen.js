import { useTranslation } from 'react-i18next';
import LastResult from '../components/hobby/LastResult';
import QuizIntro from '../components/hobby/QuizIntro';
import StartQuizButton from '../components/hobby/StartQuizButton';
import TabPage from '../components/TabPage';
import UsesLeft from '../components/UsesLeft';
import { useLastMatches } from '../hooks/useHobbyResult';

export default function HobbyScreen({ navigation }) {
  const { t } = useTranslation();
  const matches = useLastMatches();
  return (
    <TabPage
      title={t('tabs.Hobby')}
      trailing={<UsesLeft feature="hobby" />}
      footer={
        <StartQuizButton
          title={t('hobby.start')}
          onStart={() => navigation.navigate('HobbyQuiz')}
        />
      }
    >
      <QuizIntro />
      {matches.length > 0 && (
        <LastResult matches={matches} onPress={() => navigation.navigate('HobbyResult')} />
      )}
    </TabPage>
  );
}
