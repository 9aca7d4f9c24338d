import StackPage from '../components/StackPage';

export default function RideItOutScreen() {
  return <StackPage />;
}
