import Bed from 'lucide-react-native/icons/bed';
import Cigarette from 'lucide-react-native/icons/cigarette';
import Cookie from 'lucide-react-native/icons/cookie';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import Motorbike from 'lucide-react-native/icons/motorbike';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wine from 'lucide-react-native/icons/wine';

export const URGE_ICONS = {
  snacks: Cookie,
  drinks: Wine,
  delivery: Motorbike,
  shopping: ShoppingBag,
  gaming: Gamepad,
  social: Smartphone,
  sleep: Bed,
  smoking: Cigarette,
};
