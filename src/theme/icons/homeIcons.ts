import * as armchair from 'lucide-react-native/icons/armchair';
import * as bath from 'lucide-react-native/icons/bath';
import * as bedDouble from 'lucide-react-native/icons/bed-double';
import * as doorOpen from 'lucide-react-native/icons/door-open';
import * as hammer from 'lucide-react-native/icons/hammer';
import * as house from 'lucide-react-native/icons/house';
import * as keyRound from 'lucide-react-native/icons/key-round';
import * as lamp from 'lucide-react-native/icons/lamp';
import * as lightbulb from 'lucide-react-native/icons/lightbulb';
import * as paintRoller from 'lucide-react-native/icons/paint-roller';
import * as plug from 'lucide-react-native/icons/plug';
import * as recycle from 'lucide-react-native/icons/recycle';
import * as refrigerator from 'lucide-react-native/icons/refrigerator';
import * as sofa from 'lucide-react-native/icons/sofa';
import * as tv from 'lucide-react-native/icons/tv';
import * as washingMachine from 'lucide-react-native/icons/washing-machine';
import * as wifi from 'lucide-react-native/icons/wifi';
import * as wrench from 'lucide-react-native/icons/wrench';
import type { IconModulesById } from './IconModule';

export const HOME_ICONS: IconModulesById = {
  house,
  sofa,
  'bed-double': bedDouble,
  bath,
  lamp,
  'key-round': keyRound,
  wrench,
  hammer,
  'paint-roller': paintRoller,
  plug,
  lightbulb,
  'washing-machine': washingMachine,
  refrigerator,
  tv,
  wifi,
  'door-open': doorOpen,
  armchair,
  recycle,
};
