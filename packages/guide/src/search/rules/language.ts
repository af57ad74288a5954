import { readList } from "../../vocabulary/list";

type Rewrite = [pattern: RegExp, replacement: string];

/** Articles, possessives and linking words, which people type or leave out as they please. */
export const SKIPPED = new Set(
  readList(`
    o, a, os, as, um, uma, uns, umas, de, d, di, da, do, das, dos, para, pra, pro, p, meu, minha,
    meus, minhas, seu, sua, tipo, the, an, my, his, her, our, their, its, some`),
);

export const NEGATIONS = new Set(readList("nao, nem, sem, nunca, not, never, without"));

export const ALIASES = new Map([
  ...readList("na, nos, nas, em, num, numa").map((word) => [word, "no"] as const),
  ["plastica", "plastico"],
  ["plasticas", "plastico"],
  ["metalica", "metal"],
  ["metalico", "metal"],
  // Fireworks, not the plural of fire.
  ["fogos", "fogos"],
]);

/** Phrases that would be misread word by word. */
export const REWRITES: Rewrite[] = [
  [/\b(sae ?\d\d|\d{1,2} ?w ?[2-9]0|\d\dw\d+|dot ?[345])\b/g, "lubrificante"],
  [/\bmoto ?([gzx]\d*|e\d+|e$)\b/g, "motorola"],
  [/\bolho (?=(de |do )?(cozinha|fritura|soja|motor|carro|moto|usado)\b)/g, "oleo "],
  [/\bpeg(ou?|and?o) f[ogu]{1,4}\b/g, "fogo"],
  [/\bnao para de\b/g, ""],
  [/\bde primeiros socorros\b/g, ""],
  [/\bmei[ao] (?=(lata|garrafa|caixa|cartela|duzia|sacola|saco|vidro|litro|balde|galao)\b)/g, ""],
  [/\bvideo (?=cassete|game)/g, "video"],
  [/\b(se|como|quem|que) chama\b/g, ""],
  [/\bcan (i|we|you|it|this)\b/g, ""],
  [/\b(cr|lr|sr) (\d+)/g, "$1$2"],
];

/** The first ending that fits gives the singular. */
export const PLURALS: Rewrite[] = [
  [/(oes|aes)$/, "ao"],
  [/(..[aeo])is$/, "$1l"],
  [/(..[eo]|ti)ns$/, "$1m"],
  [/ies$/, "y"],
  [/([aeo]r|z|x|ch|sh|ss)es$/, "$1"],
  [/([^s])s$/, "$1"],
];

/** Diminutives and the other gender, tried only on a word that is not known as it stands. */
export const ENDINGS: Rewrite[] = [
  [/zi(nh[ao]|m)$/, ""],
  [/quinh([ao])$/, "c$1"],
  [/inh([ao])$/, "$1"],
  [/inh[ao]$/, "e"],
  [/(...)im$/, "$1o"],
  [/(ic|os|iv)a$/, "$1o"],
];

/** Applied in order, these give words that sound alike in Brazil the same spelling. */
export const SOUNDS: Rewrite[] = [
  [/[cs]h/g, "x"],
  [/lh|le(?=[ao])/g, "li"],
  [/^h/, ""],
  [/^p[ei]n(?=e)/, "pn"],
  [/[sx]?c(?=[ei])|z/g, "s"],
  [/qu?|ck?/g, "k"],
  [/g(?=[ei])/g, "j"],
  [/y|e$/g, "i"],
  [/(aum|aun|am)$/, "ao"],
  [/m(?![aeiou])/g, "n"],
  [/l(?![aeioul])|w/g, "u"],
  [/ou|u$/g, "o"],
  [/ei/g, "e"],
  [/^i(?=[ns])/, "e"],
  [/(\D)\1/g, "$1"],
];

/** Unlisted words whose shape tells what they are, and the known word that stands for them. */
export const WORD_SHAPES: Rewrite[] = [
  [/...(ti|ni|ri|bi|gi)cid[ae]s?$/, "veneno"],
  [
    /..(cilin|micin|mycin|cillin|ciclin|statin|oxetin|tidin|tadin|tilin|apin|zepin)[ae]?$/,
    "remedio",
  ],
  [/..(azol|olol|pril|sartan|zepam|zolam|pram|profen|fenac|oxacin|dipin|afil)[aeo]?$/, "remedio"],
  [/..(oxicam|coxibe|[ao]vir|mabe?|tinibe|[ai]sona|olona|terona|idona|terol|diol)$/, "remedio"],
  [/..(glutida|gliptina|flozina|[ai]zina|amina|amida|caina|xabana|triptana|gestrel)$/, "remedio"],
  [/^(\d*(mg|mcg)|cloridrato|maleato)$/, "remedio"],
  [/^(cr|lr|sr)\d{2,4}[a-z]*$/, "pilha"],
  [/^p(ih|lh|il)as?$/, "pilha"],
  [/^cef[aetu]\w{4,}$/, "remedio"],
  [/^tn\d{3,4}$/, "toner"],
  [/^a?i(ph|f)one?\d*$/, "iphone"],
  [/^cartu[cxs]\w{1,3}$/, "cartucho"],
];
