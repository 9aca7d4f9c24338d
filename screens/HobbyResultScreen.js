import StackPage from '../components/StackPage';

export default function HobbyResultScreen() {
  return <StackPage />;
}
