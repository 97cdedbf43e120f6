import * as archive from 'lucide-react-native/icons/archive';
import * as briefcase from 'lucide-react-native/icons/briefcase';
import * as building from 'lucide-react-native/icons/building';
import * as calendar from 'lucide-react-native/icons/calendar';
import * as chartLine from 'lucide-react-native/icons/chart-line';
import * as chartPie from 'lucide-react-native/icons/chart-pie';
import * as clipboardList from 'lucide-react-native/icons/clipboard-list';
import * as clock from 'lucide-react-native/icons/clock';
import * as code from 'lucide-react-native/icons/code';
import * as handshake from 'lucide-react-native/icons/handshake';
import * as idCard from 'lucide-react-native/icons/id-card';
import * as inbox from 'lucide-react-native/icons/inbox';
import * as laptop from 'lucide-react-native/icons/laptop';
import * as mail from 'lucide-react-native/icons/mail';
import * as megaphone from 'lucide-react-native/icons/megaphone';
import * as monitor from 'lucide-react-native/icons/monitor';
import * as paperclip from 'lucide-react-native/icons/paperclip';
import * as penTool from 'lucide-react-native/icons/pen-tool';
import * as phone from 'lucide-react-native/icons/phone';
import * as presentation from 'lucide-react-native/icons/presentation';
import * as printer from 'lucide-react-native/icons/printer';
import * as target from 'lucide-react-native/icons/target';
import * as users from 'lucide-react-native/icons/users';
import * as video from 'lucide-react-native/icons/video';
import type { IconModulesById } from './IconModule';

export const WORK_ICONS: IconModulesById = {
  briefcase,
  laptop,
  calendar,
  'chart-line': chartLine,
  mail,
  phone,
  printer,
  presentation,
  target,
  building,
  'clipboard-list': clipboardList,
  users,
  handshake,
  paperclip,
  archive,
  inbox,
  monitor,
  code,
  megaphone,
  'id-card': idCard,
  'pen-tool': penTool,
  'chart-pie': chartPie,
  clock,
  video,
};
