import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import GlassWater from 'lucide-react-native/icons/glass-water';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Ticket from 'lucide-react-native/icons/ticket';
import X from 'lucide-react-native/icons/x';
import type { Schemas } from '../services/api/types';
import type { Tone } from './theme';

interface CatalogStyle {
  icon: LucideIcon;
  tone: Tone;
}

export const MISSION_KIND_STYLES: Record<Schemas['MissionKind'], CatalogStyle> = {
  steps: { icon: Footprints, tone: 'success' },
  water: { icon: GlassWater, tone: 'primary' },
  custom: { icon: PersonStanding, tone: 'violet' },
};

export const GIFT_CATEGORY_STYLES: Record<Schemas['GiftCategory'], CatalogStyle> = {
  cafe: { icon: Coffee, tone: 'warning' },
  store: { icon: ShoppingBasket, tone: 'success' },
  fitness: { icon: Dumbbell, tone: 'primary' },
  culture: { icon: Ticket, tone: 'violet' },
  health: { icon: HeartPulse, tone: 'danger' },
  other: { icon: Gift, tone: 'indigo' },
};

export const REDEMPTION_STATUS_STYLES: Record<Schemas['RedemptionStatus'], CatalogStyle> = {
  requested: { icon: Clock, tone: 'primary' },
  fulfilled: { icon: Check, tone: 'success' },
  cancelled: { icon: X, tone: 'neutral' },
};
