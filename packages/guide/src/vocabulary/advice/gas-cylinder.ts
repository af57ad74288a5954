export const gasCylinder = {
  pt: `
    # Cylinders
    botijão de gás, botijão, bujão, extintor, extintor de incêndio, gás, cilindro de gás,
    cilindro de oxigênio, cilindro?, cartucho de gás, refil de gás, GLP, GNV, maçarico, isqueiro`,
  en: `
    gas cylinder, gas bottle, gas canister, propane tank, fire extinguisher, extinguisher, lighter`,
};
