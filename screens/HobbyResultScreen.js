import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import BestMatch from '../components/hobby/BestMatch';
import RunnerUp from '../components/hobby/RunnerUp';
import StartQuizButton from '../components/hobby/StartQuizButton';
import StackPage from '../components/StackPage';
import UsesLeft from '../components/UsesLeft';
import { useLastMatches } from '../hooks/useHobbyResult';

export default function HobbyResultScreen({ navigation }) {
  const { t } = useTranslation();
  const [best, ...runnersUp] = useLastMatches();
  return (
    <StackPage
      title={t('hobby.resultTitle')}
      trailing={<UsesLeft feature="hobby" />}
      footer={
        <StartQuizButton
          title={t('hobby.retake')}
          icon={RotateCcw}
          onStart={() => navigation.replace('HobbyQuiz')}
        />
      }
    >
      <BestMatch {...best} />
      {runnersUp.map((match) => (
        <RunnerUp key={match.hobby.id} {...match} />
      ))}
    </StackPage>
  );
}
