export const books = {
  pt: `
    # Books
    livro, livro didático, livro escolar, livro infantil, livro de receitas, livro de faculdade,
    livro de concurso, paradidático, apostila, enciclopédia, Barsa, dicionário, atlas, Bíblia,
    romance, literatura, gibi, HQ, quadrinhos, revista em quadrinhos, mangá, cordel, gramática,
    almanaque, vade mecum, cartilha`,
  en: `
    book, textbook, novel, dictionary, encyclopedia, comics, paperback`,
};
