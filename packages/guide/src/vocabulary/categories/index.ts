import type { CategoryId } from "../../categories";
import type { Bilingual } from "../../article";
import { appliances } from "./appliances";
import { banners } from "./banners";
import { batteries } from "./batteries";
import { books } from "./books";
import { caps } from "./caps";
import { cardboard } from "./cardboard";
import { carton } from "./carton";
import { cartridges } from "./cartridges";
import { clothes } from "./clothes";
import { debris } from "./debris";
import { electronics } from "./electronics";
import { furniture } from "./furniture";
import { glass } from "./glass";
import { lamps } from "./lamps";
import { medicines } from "./medicines";
import { metals } from "./metals";
import { oil } from "./oil";
import { paper } from "./paper";
import { pet } from "./pet";
import { phones } from "./phones";
import { plastics } from "./plastics";
import { pruning } from "./pruning";
import { tyres } from "./tyres";

export const CATEGORY_TERMS: Record<CategoryId, Bilingual> = {
  appliances,
  banners,
  batteries,
  books,
  caps,
  cardboard,
  carton,
  cartridges,
  clothes,
  debris,
  electronics,
  furniture,
  glass,
  lamps,
  medicines,
  metals,
  oil,
  paper,
  pet,
  phones,
  plastics,
  pruning,
  tyres,
};
