// One import each: the package's index would add 5.7 MB to the app.
import type { IconProps } from 'iconsax-react-native';
import Add from 'iconsax-react-native/dist/esm/Add';
import AddCircle from 'iconsax-react-native/dist/esm/AddCircle';
import ArrowDown2 from 'iconsax-react-native/dist/esm/ArrowDown2';
import ArrowLeft from 'iconsax-react-native/dist/esm/ArrowLeft';
import ArrowLeft2 from 'iconsax-react-native/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import Box from 'iconsax-react-native/dist/esm/Box';
import Briefcase from 'iconsax-react-native/dist/esm/Briefcase';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Call from 'iconsax-react-native/dist/esm/Call';
import Camera from 'iconsax-react-native/dist/esm/Camera';
import Chart from 'iconsax-react-native/dist/esm/Chart';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import Copy from 'iconsax-react-native/dist/esm/Copy';
import DocumentText from 'iconsax-react-native/dist/esm/DocumentText';
import Edit2 from 'iconsax-react-native/dist/esm/Edit2';
import ExportCurve from 'iconsax-react-native/dist/esm/ExportCurve';
import Eye from 'iconsax-react-native/dist/esm/Eye';
import EyeSlash from 'iconsax-react-native/dist/esm/EyeSlash';
import Gallery from 'iconsax-react-native/dist/esm/Gallery';
import GallerySlash from 'iconsax-react-native/dist/esm/GallerySlash';
import ImportCurve from 'iconsax-react-native/dist/esm/ImportCurve';
import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import Lock from 'iconsax-react-native/dist/esm/Lock';
import Mobile from 'iconsax-react-native/dist/esm/Mobile';
import More from 'iconsax-react-native/dist/esm/More';
import People from 'iconsax-react-native/dist/esm/People';
import Printer from 'iconsax-react-native/dist/esm/Printer';
import Repeat from 'iconsax-react-native/dist/esm/Repeat';
import SearchNormal1 from 'iconsax-react-native/dist/esm/SearchNormal1';
import Setting2 from 'iconsax-react-native/dist/esm/Setting2';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import Timer1 from 'iconsax-react-native/dist/esm/Timer1';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import Unlock from 'iconsax-react-native/dist/esm/Unlock';
import User from 'iconsax-react-native/dist/esm/User';
import Warning2 from 'iconsax-react-native/dist/esm/Warning2';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, type ColorName } from '../theme/tokens';

const ICONS = {
  add: Add,
  addCircle: AddCircle,
  album: Gallery,
  back: ArrowLeft,
  backup: Box,
  calendar: Calendar,
  call: Call,
  camera: Camera,
  check: TickCircle,
  close: CloseCircle,
  copy: Copy,
  crew: People,
  document: DocumentText,
  down: ArrowDown2,
  edit: Edit2,
  export: ExportCurve,
  hide: EyeSlash,
  import: ImportCurve,
  info: InfoCircle,
  job: Briefcase,
  lock: Lock,
  missingPhoto: GallerySlash,
  more: More,
  next: ArrowRight2,
  person: User,
  phone: Mobile,
  previous: ArrowLeft2,
  print: Printer,
  repeat: Repeat,
  search: SearchNormal1,
  settings: Setting2,
  show: Eye,
  statistics: Chart,
  timer: Timer1,
  trash: Trash,
  unlock: Unlock,
  warning: Warning2,
};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
  variant?: IconProps['variant'];
}

// React 19 ignores the library's default props, so all three are always passed.
export const Icon = memo(function Icon({
  name,
  color = 'accent',
  size = 22,
  variant = 'Linear',
}: Props): ReactElement {
  const Drawing = ICONS[name];
  return (
    <Drawing size={size} color={colors[color]} variant={variant} style={styles.icon} aria-hidden />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
