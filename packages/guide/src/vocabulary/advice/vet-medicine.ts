export const vetMedicine = {
  pt: `
    # For animals
    remédio veterinário, medicamento veterinário, remédio de cachorro, remédio de gato,
    antipulgas, remédio de pulga, remédio de carrapato, Bravecto, NexGard, Simparic, Frontline,
    Drontal, Vermivet, Capstar, Ivomec`,
  en: `
    pet medicine, veterinary medicine, flea treatment`,
};
