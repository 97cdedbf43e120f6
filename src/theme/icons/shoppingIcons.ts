import * as banknote from 'lucide-react-native/icons/banknote';
import * as calculator from 'lucide-react-native/icons/calculator';
import * as coins from 'lucide-react-native/icons/coins';
import * as creditCard from 'lucide-react-native/icons/credit-card';
import * as gem from 'lucide-react-native/icons/gem';
import * as gift from 'lucide-react-native/icons/gift';
import * as packageIcon from 'lucide-react-native/icons/package';
import * as percent from 'lucide-react-native/icons/percent';
import * as piggyBank from 'lucide-react-native/icons/piggy-bank';
import * as receipt from 'lucide-react-native/icons/receipt';
import * as shirt from 'lucide-react-native/icons/shirt';
import * as shoppingBag from 'lucide-react-native/icons/shopping-bag';
import * as shoppingBasket from 'lucide-react-native/icons/shopping-basket';
import * as shoppingCart from 'lucide-react-native/icons/shopping-cart';
import * as store from 'lucide-react-native/icons/store';
import * as tag from 'lucide-react-native/icons/tag';
import * as truck from 'lucide-react-native/icons/truck';
import * as wallet from 'lucide-react-native/icons/wallet';
import type { IconModulesById } from './IconModule';

export const SHOPPING_ICONS: IconModulesById = {
  'shopping-basket': shoppingBasket,
  'shopping-cart': shoppingCart,
  'shopping-bag': shoppingBag,
  wallet,
  'credit-card': creditCard,
  'piggy-bank': piggyBank,
  receipt,
  banknote,
  coins,
  gift,
  tag,
  store,
  package: packageIcon,
  shirt,
  gem,
  percent,
  calculator,
  truck,
};
