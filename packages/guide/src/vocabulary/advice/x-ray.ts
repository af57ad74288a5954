export const xRay = {
  pt: `
    # Film
    raio X, chapa de raio X, radiografia, raiox, RX, chapa de exame, chapa do pulmão, tomografia,
    mamografia, ressonância, negativo de foto`,
  en: `
    X-ray, xray, X-ray film`,
};
