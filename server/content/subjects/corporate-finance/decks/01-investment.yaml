id: corporate-finance-investment
title: Actualisation et investissement
cards:
- id: card-01
  front: Capitaliser
  back: 'Calculer la valeur future d’une somme

    100 € à 5 % donnent 105 € dans un an.'
- id: card-02
  front: Actualiser
  back: 'Calculer la valeur présente d’un flux futur

    À 10 %, 110 € dans un an valent 100 €.'
- id: card-03
  front: Intérêts simples
  back: Intérêts calculés sur le seul capital initial
- id: card-04
  front: Intérêts composés
  back: Intérêts qui produisent eux-mêmes des intérêts
- id: card-05
  front: Formule de la valeur acquise
  back: V₀ × (1 + t)ⁿ
- id: card-06
  front: Formule de la valeur actuelle
  back: Vₙ / (1 + t)ⁿ
- id: card-07
  front: Valeur acquise de 1 000 € placés 2 ans à 10 % composés
  back: '1 210 €

    1 000 × 1,1²'
- id: card-08
  front: Valeur actuelle de 242 € dans 2 ans, à 10 %
  back: '200 €

    242 / 1,21'
- id: card-09
  front: Intérêts simples de 2 000 € à 6 % sur 6 mois
  back: '60 €

    2 000 × 0,06 × 6/12'
- id: card-10
  front: 'Le taux monte : que fait la valeur actuelle ?'
  back: Elle baisse
- id: card-11
  front: Valeur actuelle de n annuités constantes
  back: a × [1 − (1 + t)⁻ⁿ] / t
- id: card-12
  front: Valeur acquise de n annuités constantes
  back: a × [(1 + t)ⁿ − 1] / t
- id: card-13
  front: Valeur d’une rente perpétuelle
  back: 'a / t

    50 € par an à 5 % valent 1 000 €.'
- id: card-14
  front: Valeur d’une rente perpétuelle croissante
  back: a / (t − g), avec g < t
- id: card-15
  front: Taux mensuel proportionnel
  back: Taux annuel / 12
- id: card-16
  front: Taux mensuel équivalent
  back: (1 + t)^(1/12) − 1
- id: card-17
  front: 1 % par mois, composé sur un an
  back: 12,68 %
- id: card-18
  front: Taux réel approché
  back: Taux nominal − inflation
- id: card-19
  front: Règle de 72
  back: 'Temps de doublement ≈ 72 / taux en %

    À 6 %, il faut environ 12 ans.'
- id: card-20
  front: Que contient une annuité d’emprunt ?
  back: Des intérêts et du capital remboursé
- id: card-21
  front: Base de calcul des intérêts d’un emprunt
  back: Le capital restant dû
- id: card-22
  front: Emprunt in fine
  back: Capital remboursé en une fois, à l’échéance
- id: card-23
  front: 'Annuités constantes : évolution des intérêts'
  back: Ils diminuent chaque année
- id: card-24
  front: 'Amortissement constant : évolution des annuités'
  back: Elles diminuent chaque année
- id: card-25
  front: 'Versements en début de période : correction'
  back: Multiplier la valeur par (1 + t)
- id: card-26
  front: VAN
  back: Flux actualisés moins investissement initial
- id: card-27
  front: Que signifie une VAN positive ?
  back: Le projet rapporte plus que le taux exigé
- id: card-28
  front: Que signifie une VAN nulle ?
  back: Le projet rapporte exactement le taux exigé
- id: card-29
  front: 'Mise de 100, flux de 132 dans un an : VAN à 10 %'
  back: '20

    132 / 1,1 − 100'
- id: card-30
  front: TRI
  back: Le taux qui annule la VAN
- id: card-31
  front: Règle de décision du TRI
  back: Accepter s’il dépasse le taux exigé
- id: card-32
  front: 'Mise de 200, flux de 230 dans un an : TRI'
  back: 15 %
- id: card-33
  front: Quand peut-il exister plusieurs TRI ?
  back: Quand les flux changent plusieurs fois de signe
- id: card-34
  front: 'VAN et TRI se contredisent : lequel suivre ?'
  back: La VAN
- id: card-35
  front: Indice de profitabilité
  back: Flux actualisés / mise initiale
- id: card-36
  front: 'Mise de 500, VAN de 100 : indice de profitabilité'
  back: '1,2

    600 / 500'
- id: card-37
  front: Délai de récupération
  back: Temps nécessaire pour retrouver la mise
- id: card-38
  front: Défaut du délai de récupération
  back: Il ignore les flux postérieurs
- id: card-39
  front: Flux différentiel
  back: Flux qui n’existe que si le projet est lancé
- id: card-40
  front: Coût irrécupérable
  back: 'Dépense passée, sans effet sur la décision

    Une étude déjà payée.'
- id: card-41
  front: Coût d’opportunité
  back: 'Gain de la meilleure option abandonnée

    Le loyer d’un local que le projet occupe.'
- id: card-42
  front: Effet de l’amortissement sur les flux
  back: Il réduit l’impôt à payer
- id: card-43
  front: 'Dotation de 8 000 €, impôt de 25 % : économie d’impôt'
  back: 2 000 €
- id: card-44
  front: Les intérêts entrent-ils dans les flux du projet ?
  back: Non, le taux d’actualisation les couvre
- id: card-45
  front: Effet d’une hausse du BFR sur le flux
  back: Elle le réduit
- id: card-46
  front: Que devient le BFR à la fin du projet ?
  back: Il est récupéré
- id: card-47
  front: Valeur résiduelle
  back: Valeur des actifs à la fin du projet
- id: card-48
  front: Cannibalisation
  back: Ventes prises par le projet aux produits existants
- id: card-49
  front: Analyse de sensibilité
  back: Faire varier une hypothèse et observer la VAN
- id: card-50
  front: Projets mutuellement exclusifs
  back: Choisir l’un interdit de réaliser l’autre
