export interface CardText {
  front: string;
  back: string;
}

export const NOTE_TITLE = 'Comprendre la VAN';

export const NOTE_BODY = `Un euro reçu demain vaut moins qu’un euro reçu ce matin. La **valeur actuelle nette** (VAN) compare ce qu’un projet rapporte à ce qu’il coûte, à une même date.

> **À retenir**
> VAN = flux actualisés − mise initiale

## Lire le résultat

- **Positive :** le projet enrichit l’entreprise.
- **Nulle :** il couvre juste le coût du capital.
- **Négative :** mieux vaut y renoncer.

## La formule

\`\`\`formula
VAN = −I₀ + Σ Fₜ / (1 + k)ᵗ
\`\`\`

## Un exemple

Une machine coûte 1 000 € et rapporte 600 € par an pendant deux ans. Le taux exigé est de 10 %.

| Année | Flux | Flux actualisé |
| --- | --- | --- |
| 0 | −1 000 € | −1 000 € |
| 1 | 600 € | 545 € |
| 2 | 600 € | 496 € |

### Conclure

1. Additionne les flux actualisés : 41 €.
2. La somme est positive, donc le projet est retenu.
`;

export const SHEET_TITLE = 'Choisir un investissement';

export const CARDS: CardText[] = [
  {
    front: 'to meet a deadline',
    back: 'Respecter une échéance\nWe worked late to meet the deadline.\nNous avons travaillé tard pour finir à temps.',
  },
  {
    front:
      'Quand le taux de rendement interne et la VAN donnent-ils des classements différents ?',
    back: 'Quand les projets s’excluent et diffèrent par leur taille ou par le calendrier de leurs flux\nDans ce cas, la VAN l’emporte.',
  },
  { front: 'cash flow', back: 'Flux de trésorerie' },
  { front: 'discount rate', back: 'Taux d’actualisation' },
];
