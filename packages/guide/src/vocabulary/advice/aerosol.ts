export const aerosol = {
  pt: `
    # Under pressure
    aerossol, spray, lata de spray, tinta spray, desodorante aerossol, desodorante, laquê, Bom Ar,
    espuma de barbear, WD-40`,
  en: `
    aerosol, spray can, spray paint, hairspray, deodorant`,
};
