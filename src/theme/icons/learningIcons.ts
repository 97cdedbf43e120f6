import * as atom from 'lucide-react-native/icons/atom';
import * as bookOpen from 'lucide-react-native/icons/book-open';
import * as flaskConical from 'lucide-react-native/icons/flask-conical';
import * as graduationCap from 'lucide-react-native/icons/graduation-cap';
import * as languages from 'lucide-react-native/icons/languages';
import * as library from 'lucide-react-native/icons/library';
import * as microscope from 'lucide-react-native/icons/microscope';
import * as newspaper from 'lucide-react-native/icons/newspaper';
import * as notebookPen from 'lucide-react-native/icons/notebook-pen';
import * as pencil from 'lucide-react-native/icons/pencil';
import * as ruler from 'lucide-react-native/icons/ruler';
import * as school from 'lucide-react-native/icons/school';
import type { IconModulesById } from './IconModule';

export const LEARNING_ICONS: IconModulesById = {
  'graduation-cap': graduationCap,
  'book-open': bookOpen,
  library,
  'notebook-pen': notebookPen,
  pencil,
  ruler,
  microscope,
  'flask-conical': flaskConical,
  atom,
  languages,
  school,
  newspaper,
};
