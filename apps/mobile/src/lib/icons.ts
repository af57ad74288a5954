import Apple from "lucide-react-native/icons/apple";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Ban from "lucide-react-native/icons/ban";
import BatteryCharging from "lucide-react-native/icons/battery-charging";
import BatteryMedium from "lucide-react-native/icons/battery-medium";
import BatteryWarning from "lucide-react-native/icons/battery-warning";
import Bike from "lucide-react-native/icons/bike";
import Bomb from "lucide-react-native/icons/bomb";
import Bone from "lucide-react-native/icons/bone";
import BookOpen from "lucide-react-native/icons/book-open";
import BookOpenText from "lucide-react-native/icons/book-open-text";
import BottleWine from "lucide-react-native/icons/bottle-wine";
import BrickWall from "lucide-react-native/icons/brick-wall";
import Bug from "lucide-react-native/icons/bug";
import Building2 from "lucide-react-native/icons/building-2";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Can from "lucide-react-native/icons/can";
import Car from "lucide-react-native/icons/car";
import Carton from "lucide-react-native/icons/carton";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Cigarette from "lucide-react-native/icons/cigarette";
import Circle from "lucide-react-native/icons/circle";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Container from "lucide-react-native/icons/container";
import Disc3 from "lucide-react-native/icons/disc-3";
import Dot from "lucide-react-native/icons/dot";
import Droplet from "lucide-react-native/icons/droplet";
import Droplets from "lucide-react-native/icons/droplets";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ExternalLink from "lucide-react-native/icons/external-link";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Fuel from "lucide-react-native/icons/fuel";
import Glasses from "lucide-react-native/icons/glasses";
import House from "lucide-react-native/icons/house";
import Inbox from "lucide-react-native/icons/inbox";
import Info from "lucide-react-native/icons/info";
import Laptop from "lucide-react-native/icons/laptop";
import Leaf from "lucide-react-native/icons/leaf";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import LightbulbOff from "lucide-react-native/icons/lightbulb-off";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import MapPinSearch from "lucide-react-native/icons/map-pin-search";
import MapPinned from "lucide-react-native/icons/map-pinned";
import MessageSquareWarning from "lucide-react-native/icons/message-square-warning";
import Milk from "lucide-react-native/icons/milk";
import MirrorRound from "lucide-react-native/icons/mirror-round";
import Navigation from "lucide-react-native/icons/navigation";
import Newspaper from "lucide-react-native/icons/newspaper";
import Package from "lucide-react-native/icons/package";
import PaintBucket from "lucide-react-native/icons/paint-bucket";
import PawPrint from "lucide-react-native/icons/paw-print";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import Pill from "lucide-react-native/icons/pill";
import Plus from "lucide-react-native/icons/plus";
import Printer from "lucide-react-native/icons/printer";
import Recycle from "lucide-react-native/icons/recycle";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Refrigerator from "lucide-react-native/icons/refrigerator";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import Send from "lucide-react-native/icons/send";
import Settings from "lucide-react-native/icons/settings";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Shirt from "lucide-react-native/icons/shirt";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Siren from "lucide-react-native/icons/siren";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sofa from "lucide-react-native/icons/sofa";
import SprayCan from "lucide-react-native/icons/spray-can";
import Syringe from "lucide-react-native/icons/syringe";
import Thermometer from "lucide-react-native/icons/thermometer";
import ToyBrick from "lucide-react-native/icons/toy-brick";
import Trash2 from "lucide-react-native/icons/trash-2";
import TreeDeciduous from "lucide-react-native/icons/tree-deciduous";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Truck from "lucide-react-native/icons/truck";
import UserRound from "lucide-react-native/icons/user-round";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import X from "lucide-react-native/icons/x";

export const CATEGORY_ICONS = {
  "battery-medium": BatteryMedium,
  bike: Bike,
  "book-open": BookOpen,
  "bottle-wine": BottleWine,
  "brick-wall": BrickWall,
  can: Can,
  carton: Carton,
  "circle-dot": CircleDot,
  "disc-3": Disc3,
  droplet: Droplet,
  flag: Flag,
  glasses: Glasses,
  laptop: Laptop,
  leaf: Leaf,
  lightbulb: Lightbulb,
  milk: Milk,
  newspaper: Newspaper,
  package: Package,
  "paint-bucket": PaintBucket,
  pill: Pill,
  printer: Printer,
  recycle: Recycle,
  refrigerator: Refrigerator,
  shirt: Shirt,
  "shopping-bag": ShoppingBag,
  smartphone: Smartphone,
  sofa: Sofa,
  syringe: Syringe,
  "toy-brick": ToyBrick,
  "tree-deciduous": TreeDeciduous,
};

export const ICONS = {
  ...CATEGORY_ICONS,
  apple: Apple,
  "arrow-down": ArrowDown,
  "arrow-left": ArrowLeft,
  "arrow-up": ArrowUp,
  ban: Ban,
  "battery-charging": BatteryCharging,
  "battery-warning": BatteryWarning,
  bomb: Bomb,
  bone: Bone,
  "book-open-text": BookOpenText,
  bug: Bug,
  "building-2": Building2,
  "calendar-days": CalendarDays,
  car: Car,
  check: Check,
  "chevron-down": ChevronDown,
  "chevron-right": ChevronRight,
  cigarette: Cigarette,
  circle: Circle,
  "circle-alert": CircleAlert,
  "circle-check": CircleCheck,
  clock: Clock,
  "cloud-off": CloudOff,
  container: Container,
  dot: Dot,
  droplets: Droplets,
  ellipsis: Ellipsis,
  "external-link": ExternalLink,
  eye: Eye,
  "eye-off": EyeOff,
  flame: Flame,
  "flask-conical": FlaskConical,
  fuel: Fuel,
  house: House,
  inbox: Inbox,
  info: Info,
  "lightbulb-off": LightbulbOff,
  "locate-fixed": LocateFixed,
  "locate-off": LocateOff,
  "log-in": LogIn,
  "log-out": LogOut,
  mail: Mail,
  map: MapIcon,
  "map-pin": MapPin,
  "map-pin-off": MapPinOff,
  "map-pin-search": MapPinSearch,
  "map-pinned": MapPinned,
  "message-square-warning": MessageSquareWarning,
  "mirror-round": MirrorRound,
  navigation: Navigation,
  "paw-print": PawPrint,
  pencil: Pencil,
  phone: Phone,
  plus: Plus,
  "refresh-cw": RefreshCw,
  search: Search,
  "search-x": SearchX,
  send: Send,
  settings: Settings,
  "shield-check": ShieldCheck,
  siren: Siren,
  "spray-can": SprayCan,
  thermometer: Thermometer,
  "trash-2": Trash2,
  "triangle-alert": TriangleAlert,
  truck: Truck,
  "user-round": UserRound,
  "user-round-x": UserRoundX,
  x: X,
};

export type IconName = keyof typeof ICONS;

/** A category added after this release may name an icon that the app does not have. */
export function iconOf({ icon }: { icon: string }): IconName {
  return Object.hasOwn(ICONS, icon) ? (icon as IconName) : "recycle";
}
