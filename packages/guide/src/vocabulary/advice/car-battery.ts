export const carBattery = {
  pt: `
    # Lead-acid
    bateria de carro, bateria de moto, bateria automotiva, bateria de caminhão, bateria de chumbo,
    chumbo-ácido, bateria Moura, Moura, Heliar, ACDelco, Zetta`,
  en: `
    car battery, motorcycle battery, lead-acid battery`,
};
