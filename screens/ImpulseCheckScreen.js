import StackPage from '../components/StackPage';

export default function ImpulseCheckScreen() {
  return <StackPage />;
}
