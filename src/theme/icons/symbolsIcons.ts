import * as baby from 'lucide-react-native/icons/baby';
import * as bell from 'lucide-react-native/icons/bell';
import * as bookmark from 'lucide-react-native/icons/bookmark';
import * as cake from 'lucide-react-native/icons/cake';
import * as circleCheck from 'lucide-react-native/icons/circle-check';
import * as flag from 'lucide-react-native/icons/flag';
import * as heart from 'lucide-react-native/icons/heart';
import * as info from 'lucide-react-native/icons/info';
import * as link from 'lucide-react-native/icons/link';
import * as lock from 'lucide-react-native/icons/lock';
import * as messageCircle from 'lucide-react-native/icons/message-circle';
import * as pin from 'lucide-react-native/icons/pin';
import * as shield from 'lucide-react-native/icons/shield';
import * as sparkles from 'lucide-react-native/icons/sparkles';
import * as star from 'lucide-react-native/icons/star';
import * as triangleAlert from 'lucide-react-native/icons/triangle-exclamation-point';
import * as user from 'lucide-react-native/icons/user';
import * as zap from 'lucide-react-native/icons/zap';
import type { IconModulesById } from './IconModule';

export const SYMBOLS_ICONS: IconModulesById = {
  star,
  heart,
  flag,
  bookmark,
  bell,
  pin,
  lock,
  shield,
  'circle-check': circleCheck,
  'triangle-alert': triangleAlert,
  info,
  zap,
  sparkles,
  user,
  baby,
  cake,
  'message-circle': messageCircle,
  link,
};
