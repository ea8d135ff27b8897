import Bike from 'lucide-react-native/icons/bike';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Send from 'lucide-react-native/icons/send';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Craving } from '@api/endpoints/cravings';
import type { Tone } from '@app/theme';
import type { IconComponent } from '@components/ui';

import type { CookOutcome } from './cravingRules';

type Appearance = { tone: Tone; icon: IconComponent };

export const FULFILMENT_ICONS: Record<Craving['fulfilment'], IconComponent> = {
  delivery: Bike,
  pickup: ShoppingBag,
};

export const STATUS_APPEARANCES: Record<Craving['status'], Appearance> = {
  open: { tone: 'warning', icon: Sparkles },
  matched: { tone: 'primary', icon: CircleCheck },
  expired: { tone: 'neutral', icon: TimerOff },
  cancelled: { tone: 'error', icon: CircleX },
};

export const OUTCOME_APPEARANCES: Record<CookOutcome, Appearance> = {
  pending: { tone: 'warning', icon: Send },
  accepted: STATUS_APPEARANCES.matched,
  rejected: { tone: 'neutral', icon: CookingPot },
  withdrawn: { tone: 'neutral', icon: Undo2 },
  expired: STATUS_APPEARANCES.expired,
  cancelled: STATUS_APPEARANCES.cancelled,
  unavailable: { tone: 'warning', icon: CirclePause },
};
