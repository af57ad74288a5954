export const metals = {
  pt: `
    # Cans
    lata, latinha, metal, alumínio, ferro, lata de alumínio, lata de cerveja,
    lata de refrigerante, lata de sardinha, lata de atum, lata de leite, lata de milho,
    lata de conserva, lata de tinta vazia, lata vazia de tinta, enlatado, lacre, anel de latinha,
    tampa de metal, tampinha de metal, tampinha de cerveja, tampa de cerveja, tampa de panela,
    papel-alumínio, marmitex de alumínio, quentinha de alumínio, flandre

    # Kitchen
    panela, panela de pressão, frigideira, caçarola, caldeirão, cuscuzeira, chaleira, leiteira,
    bule, assadeira, forma de bolo, talher, garfo, faca, colher, grelha, espeto, ralador, papeiro,
    churrasqueira

    # Scrap
    sucata, ferro-velho, aço, inox, cobre, fio de cobre, latão, bronze, zinco, arame, prego,
    parafuso, porca, arruela, dobradiça, fechadura, cadeado, chave, corrente, mola, vergalhão,
    grade, portão, torneira, cano de ferro, telha de zinco, janela de alumínio, esquadria,
    ferragem, ferramenta, martelo, alicate, serrote, enxada, tesoura, clipe, grampo, bicicleta,
    aro, roda, escada, varal, cabo de aço

    # Other things
    lata de Nescau, lata de leite em pó, lata de ervilha, lata de biscoito, lata de energético,
    tampa de lata, Skol?, Brahma?, Red Bull?, tacho, suporte, caneca de alumínio, caneco,
    bateria de cozinha, concha, escumadeira, abridor, peixeira, facão, foice, machado,
    chave de fenda, broca, maçaneta, trilho, calha, cantoneira, metalon, tela de arame,
    carrinho de mão, haltere, anilha, moeda, medalha, alfinete, tachinha, escapamento, tonel,
    chapa de aço`,
  en: `
    tin, tin can, can, soda can, beer can, food can, aluminium can, aluminum can, aluminium,
    aluminum, foil, steel, copper, scrap metal, pan, frying pan, pot, cutlery, knife, nails,
    screws, wire, keys, bicycle`,
};
