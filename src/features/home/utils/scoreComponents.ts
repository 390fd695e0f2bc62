import Brain from 'lucide-react-native/icons/brain';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import TestTube from 'lucide-react-native/icons/test-tube';
import Weight from 'lucide-react-native/icons/weight';
import type { IconComponent } from '../../../components';
import type { Schemas } from '../../../services/api/types';

type ComponentType = Schemas['ScoreComponentType'];

export const COMPONENT_ICONS: Record<ComponentType, IconComponent> = {
  bmi: Weight,
  bloodPressure: HeartPulse,
  glucose: Droplet,
  totalChol: TestTube,
  stress: Brain,
  steps: Footprints,
  sleep: Moon,
};

export function isActivityComponent(type: ComponentType): type is 'steps' | 'sleep' {
  return type === 'steps' || type === 'sleep';
}

/** Then the server applies the body age limit in place of the sum of the components' effects. */
export function areAllComponentsHigh({ components, missingComponents }: Schemas['Score']): boolean {
  return missingComponents.length === 0 && components.every(({ band }) => band === 'high');
}
