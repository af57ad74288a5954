export const ammunition = {
  pt: `
    # Ammunition and fireworks
    munição, bala de revólver, bala de arma, bala de fuzil, cartucho de espingarda, projétil,
    pólvora, espoleta, arma, arma de fogo, revólver, espingarda, explosivo, granada,
    fogos de artifício, fogos, rojão, foguete, sinalizador, bomba de São João,
    bombinha de São João, traque`,
  en: `
    ammunition, ammo, bullets, shotgun shells, fireworks, gunpowder, gun`,
};
