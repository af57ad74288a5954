export const pesticide = {
  pt: `
    # Poisons
    veneno, inseticida, agrotóxico, pesticida, raticida, herbicida, formicida, fungicida,
    cupinicida, carrapaticida, larvicida, defensivo agrícola, chumbinho, veneno de rato,
    remédio de rato, remédio de barata, mata-mato, mata-barata, mata-rato, isca de barata,
    naftalina, repelente, glifosato, Roundup, Baygon, Raid, SBP, Detefon, Mortein, K-Othrine,
    Butox`,
  en: `
    pesticide, poison, rat poison, insecticide, weed killer, bug spray, herbicide, mothballs`,
};
