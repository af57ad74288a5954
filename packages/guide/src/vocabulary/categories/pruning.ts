export const pruning = {
  pt: `
    # Garden
    poda, galho, restos de poda, galho de árvore, árvore, folha, folha seca, folhagem, galhada,
    garrancho, graveto, ramo, tronco, toco, raiz, grama, capim, mato, capina, roçado, arbusto,
    cerca viva, planta, flor, trepadeira, bambu, cacto, jardinagem, jardim?, basculho,
    palha de coqueiro, palha de carnaúba, palha, coqueiro, palmeira, bananeira, cajueiro, nim,
    pé de manga, pé de pau, erva daninha

    # Other plants
    podei, podar, podaram, capinei, aparas de grama, folha de árvore, folha de coqueiro,
    folha de bananeira, palma, goiabeira, jambeiro, castanhola, oiti, ipê, fícus, carnaúba,
    roseira, samambaia, espinho, cipó, lenha, tora, casca de árvore, lixo verde, lixo de jardim`,
  en: `
    pruning waste, pruning, branch, tree, leaves, twigs, grass, grass clippings, garden waste,
    yard waste, weeds, hedge, palm fronds, plant`,
};
