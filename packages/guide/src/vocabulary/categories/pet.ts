export const pet = {
  pt: `
    # Drink bottles
    garrafa PET, PET, garrafa plástica, garrafa de refrigerante, garrafa de refri,
    garrafa de água, garrafinha de água, garrafinha, garrafa de suco, garrafa de Coca,
    garrafa de guaraná, garrafa de Fanta, garrafa de Pepsi, garrafa de 2 litros,
    garrafa de isotônico, garrafa de vinagre, garrafa descartável, garrafa de óleo vazia,
    plástico PET, embalagem PET, litro de refrigerante, refrigerante?, Coca-Cola?, guaraná?,
    Gatorade?, Indaiá?, São Geraldo?, água mineral?`,
  en: `
    PET bottle, plastic bottle, water bottle, plastic water bottle, soda bottle, coke bottle,
    bottle`,
};
