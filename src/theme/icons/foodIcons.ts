import * as apple from 'lucide-react-native/icons/apple';
import * as banana from 'lucide-react-native/icons/banana';
import * as beef from 'lucide-react-native/icons/beef';
import * as beer from 'lucide-react-native/icons/beer';
import * as cakeSlice from 'lucide-react-native/icons/cake-slice';
import * as carrot from 'lucide-react-native/icons/carrot';
import * as chefHat from 'lucide-react-native/icons/chef-hat';
import * as cherry from 'lucide-react-native/icons/cherry';
import * as citrus from 'lucide-react-native/icons/citrus';
import * as coffee from 'lucide-react-native/icons/coffee';
import * as cookie from 'lucide-react-native/icons/cookie';
import * as cookingPot from 'lucide-react-native/icons/cooking-pot';
import * as croissant from 'lucide-react-native/icons/croissant';
import * as egg from 'lucide-react-native/icons/egg';
import * as fish from 'lucide-react-native/icons/fish';
import * as iceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import * as milk from 'lucide-react-native/icons/milk';
import * as pizza from 'lucide-react-native/icons/pizza';
import * as salad from 'lucide-react-native/icons/salad';
import * as sandwich from 'lucide-react-native/icons/sandwich';
import * as soup from 'lucide-react-native/icons/soup';
import * as utensils from 'lucide-react-native/icons/utensils';
import * as wheat from 'lucide-react-native/icons/wheat';
import * as wine from 'lucide-react-native/icons/wine';
import type { IconModulesById } from './IconModule';

export const FOOD_ICONS: IconModulesById = {
  utensils,
  'chef-hat': chefHat,
  coffee,
  pizza,
  apple,
  carrot,
  'cake-slice': cakeSlice,
  wine,
  fish,
  egg,
  soup,
  croissant,
  salad,
  sandwich,
  beer,
  'ice-cream-cone': iceCreamCone,
  cookie,
  milk,
  cherry,
  beef,
  'cooking-pot': cookingPot,
  wheat,
  banana,
  citrus,
};
