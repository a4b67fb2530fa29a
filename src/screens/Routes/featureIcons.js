import Bridge from 'lucide-react-native/icons/bridge';
import Circle from 'lucide-react-native/icons/circle-small';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Coins from 'lucide-react-native/icons/coins';
import MapPin from 'lucide-react-native/icons/map-pin';
import Merge from 'lucide-react-native/icons/merge';
import Milestone from 'lucide-react-native/icons/milestone';
import MoveUp from 'lucide-react-native/icons/move-up';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Road from 'lucide-react-native/icons/road';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Ship from 'lucide-react-native/icons/ship';
import Signpost from 'lucide-react-native/icons/signpost';
import Split from 'lucide-react-native/icons/split';
import SquareParking from 'lucide-react-native/icons/square-parking';
import StickyNote from 'lucide-react-native/icons/sticky-note';

/** By feature type, preview row type or waypoint kind. */
export const FEATURE_ICONS = {
  highway: Road,
  bridge: Bridge,
  tunnel: Rainbow,
  toll: Coins,
  ferry: Ship,
  merge: Merge,
  roundabout: RotateCcw,
  crossTrafficTurn: Split,
  trafficSignals: Signpost,
  highwayExit: Milestone,
  parking: SquareParking,
  plain: MoveUp,
  note: StickyNote,
  origin: CircleDot,
  practiceOrigin: CircleDot,
  stop: Circle,
  destination: MapPin,
};
