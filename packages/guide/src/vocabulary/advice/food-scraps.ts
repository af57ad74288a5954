export const foodScraps = {
  pt: `
    # Food
    resto de comida, comida, lixo orgânico, orgânico, alimento, casca, casca de fruta,
    casca de ovo, borra de café, pó de café, bagaço, osso, espinha, lavagem, coco, quenga de coco,
    fruta?, verdura?, legume?, carne?, peixe?, frango?, pão?, arroz?, feijão?, ovo?, banana?`,
  en: `
    food scraps, food?, food waste, peel, eggshells, coffee grounds, compost`,
};
