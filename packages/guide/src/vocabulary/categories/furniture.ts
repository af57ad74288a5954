export const furniture = {
  pt: `
    # Seats, tables and beds
    móvel, sofá, colchão, cama, mesa, cadeira, guarda-roupa, armário, mobília, sofá-cama,
    poltrona, pufe, banco?, banqueta, tamborete, estofado, cadeira de escritório,
    cadeira de balanço, cadeira de plástico, espreguiçadeira, mesa de jantar, mesa de computador,
    mesa de centro, mesa de vidro, escrivaninha, birô, carteira escolar, cama box, beliche,
    bicama, berço, estrado, cabeceira, colchonete

    # Storage
    estante, rack, painel de TV, cômoda, criado-mudo, roupeiro, sapateira, penteadeira,
    prateleira, aparador, balcão, bancada, cristaleira, petisqueiro, buffet, baú, gaveta,
    gaveteiro, fruteira, gabinete de cozinha, gabinete de pia, MDF?, compensado?, tábua de passar

    # Other pieces
    mesa de cabeceira, mesa de plástico, cadeira de praia, cadeira de rodas, cadeira gamer,
    cadeirão, carrinho de bebê, cercadinho, trocador, divã, chaise, futon, namoradeira,
    guarda-louça, paneleiro, cabideiro, biombo, nicho, arquivo de aço, base de cama, box de cama,
    porta de armário, piano`,
  en: `
    furniture, couch, armchair, chair, table, desk, bed, bed frame, mattress, wardrobe, cupboard,
    cabinet, dresser, bookshelf, bookcase, shelf, crib, stool, TV stand`,
};
