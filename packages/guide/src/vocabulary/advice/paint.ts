export const paint = {
  pt: `
    # Paint and thinners
    tinta, lata de tinta, tinta de parede, tinta a óleo, tinta látex, tinta acrílica, verniz,
    solvente, tíner, thinner, aguarrás, removedor, selador, massa corrida, impermeabilizante,
    zarcão, resina, esmalte sintético, Suvinil, Coral, Hidracor`,
  en: `
    paint, paint can, oil paint, varnish, solvent`,
};
