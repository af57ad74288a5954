import type { Bilingual } from "./article";

/** By category id: Markdown on what else to do when none of the listed points suits. */
export const OTHER_OPTIONS: Partial<Record<string, Bilingual>> = {
  clothes: {
    pt: "O Emaús recebe roupas e calçados em bom estado para os seus bazares. A informação é antiga: confirme antes de levar.",
    en: "Emaús takes clothes and shoes in good condition for its charity bazaars. This information is old, so check before you go.",
  },
  books: {
    pt: "Pergunte em uma biblioteca ou no Emaús antes de levar. Para reciclar, o Re-ciclo busca livros em alguns bairros: confirme se atende o seu.",
    en: "Ask a library or Emaús before you take them. For recycling, Re-ciclo collects books in some neighbourhoods: check that it covers yours.",
  },
  banners: {
    pt: "Há grupos de artesanato que transformam banners em bolsas. Procure um perto de você e ligue antes.",
    en: "Some craft groups sew banners into bags. Look for one near you, and phone first.",
  },
  caps: {
    pt: "Há instituições que juntam tampinhas de plástico para vender a recicladores: pergunte no seu bairro. Se não achar nenhuma, veja [Plásticos](/guide/plastics).",
    en: "Some charities collect plastic caps to sell to recyclers, so ask locally. If you find none, see [Plastics](/guide/plastics).",
  },
  furniture: {
    pt: "Ecoponto é descarte, não doação: se o móvel ainda serve, ofereça a uma instituição, como o Emaús, e ligue antes. Se não serve, agende a coleta grátis da Prefeitura de Fortaleza pelo [156](tel:156).",
    en: "An Ecoponto is disposal, not donation: offer usable furniture to a charity such as Emaús, and phone first. If it is worn out, book Fortaleza's free pickup on [156](tel:156).",
  },
  appliances: {
    pt: "Ecoponto é descarte, não doação: se o aparelho funciona com segurança, ofereça a uma instituição, como o Emaús, e ligue antes. Se não funciona, agende a coleta grátis da Prefeitura de Fortaleza pelo [156](tel:156).",
    en: "An Ecoponto is disposal, not donation: offer an appliance that works safely to a charity such as Emaús, and phone first. If it is broken, book Fortaleza's free pickup on [156](tel:156).",
  },
  oil: {
    pt: "Em Fortaleza, os Ecopontos recebem óleo de cozinha: guarde em garrafa PET tampada até poder levar. [Óleo de motor](/advice/engine-oil) volta a quem vende lubrificante; ligue antes.",
    en: "Fortaleza's Ecopontos take cooking oil: keep it in a capped PET bottle until you can go. [Engine oil](/advice/engine-oil) goes back to a lubricant seller; phone first.",
  },
  phones: {
    pt: "Pergunte na loja de uma operadora: elas costumam ter coletor para celulares, baterias e carregadores. Nem toda loja tem, então ligue antes.",
    en: "Try a mobile operator's shop: they often have a box for phones, batteries and chargers. Not every shop has one, so phone first.",
  },
  cartridges: {
    pt: "Pergunte ao fabricante ou à loja onde comprou se há programa de devolução. Ligue antes: ele pode valer só para uma marca.",
    en: "Ask the maker, or the shop you bought it from, about a return scheme. Phone first, as it may cover only one brand.",
  },
  electronics: {
    pt: "Quem vende eletrônicos, inclusive pela internet, deve receber os de uso doméstico nos pontos do sistema de logística reversa. Ligue para a loja e pergunte qual é o mais próximo.",
    en: "Shops that sell electronics, online ones included, must take household ones back at the take-back scheme's points. Phone the shop and ask for the nearest.",
  },
  batteries: {
    pt: "Toda loja que vende pilhas e baterias deve oferecer coleta, mas nem todas têm coletor: ligue antes. Ecoponto não recebe.",
    en: "Every shop that sells batteries must offer collection, but not all have a bin, so phone first. Ecopontos do not take them.",
  },
  lamps: {
    pt: "A Reciclus recebe lâmpadas fluorescentes em lojas de todo o país. Procure uma na [lista de pontos da Reciclus](https://reciclus.org.br/lista-pontos-entrega/) e ligue antes.",
    en: "Reciclus takes fluorescent lamps at shops across Brazil. Find one with [Reciclus's own locator](https://reciclus.org.br/lista-pontos-entrega/), and phone first.",
  },
  medicines: {
    pt: "No Ceará, farmácias, hospitais e outras unidades de saúde devem receber remédios vencidos ou estragados. Nem todos têm coletor: ligue antes.",
    en: "In Ceará, pharmacies, hospitals and other health units must take back expired or spoiled medicines. Not all have a bin, so phone first.",
  },
};
