id: statistics-probability
title: Probabilités et lois
cards:
- id: card-01
  front: Univers
  back: Ensemble des résultats possibles
- id: card-02
  front: Événement
  back: Partie de l’univers
- id: card-03
  front: Probabilité en cas d’équiprobabilité
  back: Cas favorables / cas possibles
- id: card-04
  front: 'P(A) = 0,35 : probabilité du contraire'
  back: 0,65
- id: card-05
  front: Probabilité d’une réunion
  back: P(A) + P(B) − P(A ∩ B)
- id: card-06
  front: Événements incompatibles
  back: Ils ne peuvent pas se réaliser ensemble
- id: card-07
  front: Événements indépendants
  back: P(A ∩ B) = P(A) × P(B)
- id: card-08
  front: 'A et B indépendants, P(A) = 0,5 et P(B) = 0,4 : P(A ∩ B)'
  back: 0,2
- id: card-09
  front: Contraire de « au moins un »
  back: Aucun
- id: card-10
  front: Probabilité d’au moins un pile en trois lancers équilibrés
  back: 7/8
- id: card-11
  front: Probabilité d’une somme de 7 avec deux dés équilibrés
  back: '1/6

    Six cas sur trente-six.'
- id: card-12
  front: Probabilité de A sachant B
  back: P(A ∩ B) / P(B)
- id: card-13
  front: 'P(A ∩ B) = 0,1 et P(B) = 0,4 : A sachant B'
  back: 0,25
- id: card-14
  front: Probabilité d’un chemin dans un arbre
  back: Le produit de ses branches
- id: card-15
  front: Formule des probabilités totales
  back: Additionner les chemins qui mènent à l’événement
- id: card-16
  front: Formule de Bayes
  back: P(A sachant B) = P(B sachant A) × P(A) / P(B)
- id: card-17
  front: Partition de l’univers
  back: Événements incompatibles qui couvrent tous les cas
- id: card-18
  front: Nombre de façons d’ordonner 5 objets
  back: '120

    5 × 4 × 3 × 2 × 1'
- id: card-19
  front: Arrangement
  back: Choix ordonné, sans répétition
- id: card-20
  front: Combinaison
  back: Choix sans ordre ni répétition
- id: card-21
  front: Nombre de paires parmi 6 personnes
  back: '15'
- id: card-22
  front: Nombre de codes à trois chiffres, répétitions permises
  back: 1 000
- id: card-23
  front: Variable aléatoire
  back: Nombre associé au résultat d’une expérience
- id: card-24
  front: Espérance
  back: Moyenne des valeurs pondérée par leurs probabilités
- id: card-25
  front: Espérance d’un dé équilibré à six faces
  back: 3,5
- id: card-26
  front: Jeu équitable
  back: Jeu dont le gain net a une espérance nulle
- id: card-27
  front: E(aX + b)
  back: a × E(X) + b
- id: card-28
  front: V(aX + b)
  back: a² × V(X)
- id: card-29
  front: V(X − Y), avec X et Y indépendantes
  back: V(X) + V(Y)
- id: card-30
  front: Fonction de répartition
  back: F(x) = P(X ≤ x)
- id: card-31
  front: Épreuve de Bernoulli
  back: Expérience à deux issues, succès ou échec
- id: card-32
  front: Variance d’une loi de Bernoulli
  back: p(1 − p)
- id: card-33
  front: Loi binomiale
  back: Nombre de succès en n épreuves identiques et indépendantes
- id: card-34
  front: Espérance d’une loi binomiale
  back: np
- id: card-35
  front: Variance d’une loi binomiale
  back: np(1 − p)
- id: card-36
  front: 'Binomiale, n = 100 et p = 0,5 : écart type'
  back: '5'
- id: card-37
  front: Loi géométrique
  back: Rang du premier succès
- id: card-38
  front: Nombre moyen de lancers pour obtenir un six
  back: '6'
- id: card-39
  front: Loi de Poisson
  back: Nombre d’événements indépendants sur une période
- id: card-40
  front: Espérance et variance d’une loi de Poisson
  back: Toutes deux égales à λ
- id: card-41
  front: Loi hypergéométrique
  back: Nombre de succès dans un tirage sans remise
- id: card-42
  front: Espérance d’une loi uniforme entre a et b
  back: (a + b) / 2
- id: card-43
  front: Loi exponentielle
  back: Loi d’une durée d’attente sans mémoire
- id: card-44
  front: Aire totale sous une densité
  back: '1'
- id: card-45
  front: P(X = a) pour une variable à densité
  back: '0'
- id: card-46
  front: Loi normale centrée réduite
  back: Loi normale de moyenne 0 et d’écart type 1
- id: card-47
  front: 'X = 130, moyenne 100, écart type 15 : score z'
  back: '2'
- id: card-48
  front: 'Loi normale : part à moins d’un écart type'
  back: Environ 68 %
- id: card-49
  front: 'Loi normale : part à moins de deux écarts types'
  back: Environ 95 %
- id: card-50
  front: Φ(−z)
  back: 1 − Φ(z)
