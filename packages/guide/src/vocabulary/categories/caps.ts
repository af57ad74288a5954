export const caps = {
  pt: `
    # Plastic caps
    tampinha, tampa, tampinha plástica, tampa plástica, tampinha de garrafa, tampa de garrafa,
    tampinha de PET, tampa de refrigerante, tampa de xampu, tampa de detergente,
    tampa de amaciante, tampa de pote, tampa de pasta de dente, tampa de garrafão, tampa de rosca`,
  en: `
    bottle cap, cap, lid, plastic cap, plastic lid, plastic bottle cap, bottle top`,
};
