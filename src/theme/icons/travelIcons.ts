import * as anchor from 'lucide-react-native/icons/anchor';
import * as backpack from 'lucide-react-native/icons/backpack';
import * as binoculars from 'lucide-react-native/icons/binoculars';
import * as bus from 'lucide-react-native/icons/bus';
import * as car from 'lucide-react-native/icons/car';
import * as caravan from 'lucide-react-native/icons/caravan';
import * as compass from 'lucide-react-native/icons/compass';
import * as fuel from 'lucide-react-native/icons/fuel';
import * as globe from 'lucide-react-native/icons/globe';
import * as hotel from 'lucide-react-native/icons/hotel';
import * as landmark from 'lucide-react-native/icons/landmark';
import * as luggage from 'lucide-react-native/icons/luggage';
import * as map from 'lucide-react-native/icons/map';
import * as mapPin from 'lucide-react-native/icons/map-pin';
import * as mountain from 'lucide-react-native/icons/mountain';
import * as bike from 'lucide-react-native/icons/person-cycling';
import * as plane from 'lucide-react-native/icons/plane';
import * as sailboat from 'lucide-react-native/icons/sailboat';
import * as ship from 'lucide-react-native/icons/ship';
import * as signpost from 'lucide-react-native/icons/signpost';
import * as tent from 'lucide-react-native/icons/tent';
import * as ticket from 'lucide-react-native/icons/ticket';
import * as trainFront from 'lucide-react-native/icons/train-front';
import * as treePalm from 'lucide-react-native/icons/tree-palm';
import type { IconModulesById } from './IconModule';

export const TRAVEL_ICONS: IconModulesById = {
  plane,
  luggage,
  map,
  compass,
  tent,
  mountain,
  'train-front': trainFront,
  car,
  bus,
  ship,
  bike,
  ticket,
  hotel,
  'tree-palm': treePalm,
  globe,
  backpack,
  anchor,
  fuel,
  'map-pin': mapPin,
  landmark,
  sailboat,
  signpost,
  binoculars,
  caravan,
};
