import Bridge from 'lucide-react-native/icons/bridge';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Merge from 'lucide-react-native/icons/merge';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Road from 'lucide-react-native/icons/road';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import UsersRound from 'lucide-react-native/icons/users-round';

export const SITUATION_ICONS = {
  highways: Road,
  bridges: Bridge,
  merging: Merge,
  night: MoonStar,
  rain: CloudRain,
  busyIntersections: Signpost,
  parking: SquareParking,
  passengers: UsersRound,
  afterIncident: HeartHandshake,
};
