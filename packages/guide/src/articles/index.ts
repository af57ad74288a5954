export { oil } from "./oil";
export { phones } from "./phones";
export { cartridges } from "./cartridges";
export { electronics } from "./electronics";
export { batteries } from "./batteries";
export { lamps } from "./lamps";
export { medicines } from "./medicines";
