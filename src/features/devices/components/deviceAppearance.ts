import Watch from 'lucide-react-native/icons/watch';
import Weight from 'lucide-react-native/icons/weight';

export const DEVICE_APPEARANCE = {
  band: { icon: Watch, tone: 'primary' },
  scale: { icon: Weight, tone: 'indigo' },
} as const;
