import Camera from 'lucide-react-native/icons/camera';
import Coffee from 'lucide-react-native/icons/coffee';
import Landmark from 'lucide-react-native/icons/landmark';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

export const CATEGORY_ICONS = {
  restaurant: Utensils,
  cafe: Coffee,
  sight: Camera,
  museum: Landmark,
  park: Trees,
  shopping: ShoppingBag,
};
