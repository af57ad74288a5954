import type { Advice } from "../answers";

export const paint: Advice = {
  title: { pt: "Tinta e lata de tinta", en: "Paint and paint tins" },
  summary: {
    pt: "Use até o fim ou doe; se não der, mantenha a lata fechada e pergunte no 156",
    en: "Use it up or give it away; otherwise keep the tin closed and ask on 156",
  },
  emergency: "poisoning",
  body: {
    pt: `## O que fazer

1. **Use até o fim ou doe** o que sobrou.
2. **Se não der, deixe na própria lata,** bem fechada.
3. **Pergunte por um ponto especializado** à Prefeitura, no [156](tel:156). Ecoponto não recebe produtos químicos.
4. **Recicle a lata vazia** com os [Metais](/guide/metals).

> **Nunca**
>
> - Não despeje tinta nem solvente no ralo.
> - Não misture com entulho nem com óleo usado.

## Fontes

- [Abrafati: sobras de tinta](https://abrafati.com.br/sobras-de-tintas)
- [O Povo: o que os Ecopontos recebem (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)`,
    en: `## What to do

1. **Use it up or give away** what is left.
2. **Otherwise leave it in its tin,** tightly closed.
3. **Ask the city council for a specialist point,** on [156](tel:156). Ecopontos do not take chemicals.
4. **Recycle an empty tin** with [Metals](/guide/metals).

> **Never**
>
> - Do not pour paint or solvent down a drain.
> - Do not mix it with rubble or used oil.

## Sources

- [Abrafati: leftover paint](https://abrafati.com.br/sobras-de-tintas)
- [O Povo: what the Ecopontos take (2025)](https://opovo.com.br/noticias/fortaleza/2025/11/08/ecopontos-em-fortaleza-veja-enderecos-horarios-e-materiais-aceitos-nos-postos-de-descarte.html)`,
  },
};
