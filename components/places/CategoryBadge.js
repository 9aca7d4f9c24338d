import { categoryColors } from '../../styles/theme';
import { CATEGORY_ICONS } from '../categoryIcons';
import IconBadge from '../IconBadge';

export default function CategoryBadge({ category, size }) {
  return <IconBadge icon={CATEGORY_ICONS[category]} color={categoryColors[category]} size={size} />;
}
