export const tyres = {
  pt: `
    # Tyres
    pneu, pneu de carro, pneu de moto, pneu de bicicleta, pneu de caminhão, pneu de trator,
    pneu careca, pneu furado, pneumático, estepe, câmara de ar, câmara de pneu,
    câmara de bicicleta, Pirelli, Michelin, Goodyear, Firestone, Bridgestone, Dunlop, Levorin`,
  en: `
    tyre, tire, car tyre, bike tyre, inner tube`,
};
