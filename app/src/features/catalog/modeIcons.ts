import type { Mode } from '@drug-test-ordering/contract';
import type { LucideIcon } from 'lucide-react-native';
import Bus from 'lucide-react-native/icons/bus';
import Fuel from 'lucide-react-native/icons/fuel';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';
import Truck from 'lucide-react-native/icons/truck';

export const MODE_ICONS: Record<Mode, LucideIcon> = {
  trucking: Truck,
  aviation: Plane,
  railroad: TrainFront,
  transit: Bus,
  pipeline: Fuel,
  maritime: Ship,
};
