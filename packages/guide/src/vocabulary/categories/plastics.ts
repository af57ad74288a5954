export const plastics = {
  pt: `
    # Packaging
    plástico, sacola, sacola plástica, saco plástico, saco, embalagem, pote, frasco, galão,
    garrafão, garrafão de água, bombona, pote de sorvete, pote de margarina, pote de manteiga,
    pote de iogurte, frasco de xampu, xampu?, shampoo?, condicionador?, detergente?, amaciante?,
    garrafa de detergente, garrafa de amaciante, garrafa de água sanitária,
    embalagem de produto de limpeza, saco de arroz, saco de feijão, saco de ração, pacote,
    embalagem de salgadinho, plástico-bolha, filme plástico, papel-filme, isopor, bandeja,
    tubo de pasta de dente, copo descartável, copo, prato descartável, prato de plástico,
    talher descartável, canudo, marmita, cápsula de café

    # Things
    balde, bacia, vasilha, depósito de plástico, Tupperware, tapauer, cesto, lixeira, engradado,
    cabide, pregador, brinquedo, boneca, Lego, mamadeira, banheira de bebê, escova de dente,
    pente, régua, caneta, cano, PVC, cano de PVC, tubo de PVC, conduíte, mangueira, acrílico,
    capa de celular, capinha de celular, capinha, polietileno, polipropileno, PEAD`,
  en: `
    plastic, plastic bag, bag, container, packaging, tub, yogurt cup, cup, bucket, styrofoam,
    polystyrene, bubble wrap, shampoo bottle, straw, toy, hanger, phone case, toothbrush`,
};
