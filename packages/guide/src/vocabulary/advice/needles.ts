export const needles = {
  pt: `
    # Sharps
    agulha, seringa, lanceta, agulha de insulina, seringa de insulina, caneta de insulina,
    caneta de Ozempic, caneta de Mounjaro, caneta de Saxenda, caneta de Wegovy,
    caneta emagrecedora, caneta injetora, Clexane, injeção, perfurocortante, bisturi, escalpe,
    cateter, Descarpack, fita de glicemia, tira de glicemia, lixo hospitalar`,
  en: `
    needle, syringe, lancet, sharps, insulin pen, EpiPen`,
};
