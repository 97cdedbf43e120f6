import * as camera from 'lucide-react-native/icons/camera';
import * as dice5 from 'lucide-react-native/icons/dice-5';
import * as drama from 'lucide-react-native/icons/drama';
import * as music from 'lucide-react-native/icons/eighth-notes';
import * as film from 'lucide-react-native/icons/film';
import * as gamepad2 from 'lucide-react-native/icons/gamepad-2';
import * as guitar from 'lucide-react-native/icons/guitar';
import * as headphones from 'lucide-react-native/icons/headphones';
import * as mic from 'lucide-react-native/icons/mic';
import * as palette from 'lucide-react-native/icons/palette';
import * as partyPopper from 'lucide-react-native/icons/party-popper';
import * as piano from 'lucide-react-native/icons/piano';
import * as popcorn from 'lucide-react-native/icons/popcorn';
import * as puzzle from 'lucide-react-native/icons/puzzle';
import * as radio from 'lucide-react-native/icons/radio';
import * as rocket from 'lucide-react-native/icons/rocket';
import * as scissors from 'lucide-react-native/icons/scissors';
import * as telescope from 'lucide-react-native/icons/telescope';
import type { IconModulesById } from './IconModule';

export const LEISURE_ICONS: IconModulesById = {
  music,
  headphones,
  guitar,
  piano,
  film,
  camera,
  palette,
  'gamepad-2': gamepad2,
  puzzle,
  'dice-5': dice5,
  drama,
  mic,
  scissors,
  'party-popper': partyPopper,
  popcorn,
  radio,
  rocket,
  telescope,
};
