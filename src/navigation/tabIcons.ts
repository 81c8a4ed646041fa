import BookOpen from 'lucide-react-native/icons/book-open';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import FileUser from 'lucide-react-native/icons/file-user';
import House from 'lucide-react-native/icons/house';
import Target from 'lucide-react-native/icons/target';
import type { IconComponent } from '../components/ui';
import type { TabParamList } from './types';

export const tabIcons: Record<keyof TabParamList, IconComponent> = {
  Home: House,
  Study: BookOpen,
  Practice: Target,
  Cv: FileUser,
  Jobs: BriefcaseBusiness,
};
