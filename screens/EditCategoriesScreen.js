import StackPage from '../components/StackPage';

export default function EditCategoriesScreen() {
  return <StackPage />;
}
