import StackPage from '../components/StackPage';

export default function SourcesScreen() {
  return <StackPage />;
}
