import StackPage from '../components/StackPage';

export default function HobbyQuizScreen() {
  return <StackPage />;
}
