import * as bird from 'lucide-react-native/icons/bird';
import * as bug from 'lucide-react-native/icons/bug';
import * as cat from 'lucide-react-native/icons/cat';
import * as cloudRain from 'lucide-react-native/icons/cloud-rain';
import * as dog from 'lucide-react-native/icons/dog';
import * as droplet from 'lucide-react-native/icons/droplet';
import * as flame from 'lucide-react-native/icons/flame';
import * as flower2 from 'lucide-react-native/icons/flower-2';
import * as leaf from 'lucide-react-native/icons/leaf';
import * as moon from 'lucide-react-native/icons/moon';
import * as pawPrint from 'lucide-react-native/icons/paw-print';
import * as rabbit from 'lucide-react-native/icons/rabbit';
import * as snowflake from 'lucide-react-native/icons/snowflake';
import * as sprout from 'lucide-react-native/icons/sprout';
import * as sun from 'lucide-react-native/icons/sun';
import * as treePine from 'lucide-react-native/icons/tree-pine';
import * as trees from 'lucide-react-native/icons/trees';
import * as umbrella from 'lucide-react-native/icons/umbrella';
import type { IconModulesById } from './IconModule';

export const NATURE_ICONS: IconModulesById = {
  leaf,
  sprout,
  'flower-2': flower2,
  'tree-pine': treePine,
  trees,
  sun,
  moon,
  'cloud-rain': cloudRain,
  snowflake,
  umbrella,
  flame,
  droplet,
  dog,
  cat,
  bird,
  rabbit,
  'paw-print': pawPrint,
  bug,
};
