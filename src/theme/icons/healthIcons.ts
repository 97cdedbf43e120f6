import * as activity from 'lucide-react-native/icons/activity';
import * as bandage from 'lucide-react-native/icons/bandage';
import * as brain from 'lucide-react-native/icons/brain';
import * as dumbbell from 'lucide-react-native/icons/dumbbell';
import * as eye from 'lucide-react-native/icons/eye';
import * as footprints from 'lucide-react-native/icons/footprints';
import * as glasses from 'lucide-react-native/icons/glasses';
import * as heartPulse from 'lucide-react-native/icons/heart-pulse';
import * as hospital from 'lucide-react-native/icons/hospital';
import * as medal from 'lucide-react-native/icons/medal';
import * as pill from 'lucide-react-native/icons/pill';
import * as stethoscope from 'lucide-react-native/icons/stethoscope';
import * as syringe from 'lucide-react-native/icons/syringe';
import * as thermometer from 'lucide-react-native/icons/thermometer';
import * as timer from 'lucide-react-native/icons/timer';
import * as trophy from 'lucide-react-native/icons/trophy';
import * as volleyball from 'lucide-react-native/icons/volleyball';
import * as weight from 'lucide-react-native/icons/weight';
import type { IconModulesById } from './IconModule';

export const HEALTH_ICONS: IconModulesById = {
  'heart-pulse': heartPulse,
  pill,
  stethoscope,
  syringe,
  dumbbell,
  footprints,
  brain,
  eye,
  glasses,
  bandage,
  thermometer,
  hospital,
  activity,
  weight,
  trophy,
  medal,
  volleyball,
  timer,
};
