import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import QuestionCard from '../components/hobby/QuestionCard';
import QuizProgress from '../components/hobby/QuizProgress';
import IconButton from '../components/IconButton';
import StackPage from '../components/StackPage';
import { useFinishQuiz } from '../hooks/useHobbyResult';
import { useQuiz } from '../hooks/useQuiz';

export default function HobbyQuizScreen({ navigation }) {
  const { t } = useTranslation();
  const finish = useFinishQuiz();
  const quiz = useQuiz((answers) => {
    finish(answers);
    navigation.replace('HobbyResult');
  });

  // The header's arrow and Android's back button undo one question. Every other way out leaves.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK' || !quiz.canStepBack) return;
        event.preventDefault();
        quiz.stepBack();
      }),
    [navigation, quiz],
  );

  return (
    <StackPage
      title={t('hobby.quizTitle')}
      trailing={
        <IconButton icon={X} label={t('hobby.leave')} onPress={() => navigation.popTo('Hobby')} />
      }
      scrolls={false}
    >
      <QuizProgress number={quiz.number} total={quiz.total} />
      <QuestionCard
        key={quiz.question.id}
        question={quiz.question}
        chosenId={quiz.chosenId}
        isLocked={quiz.isLocked}
        onChoose={quiz.choose}
      />
    </StackPage>
  );
}
