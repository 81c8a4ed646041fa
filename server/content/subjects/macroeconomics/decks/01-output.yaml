id: macroeconomics-output
title: PIB et croissance
cards:
- id: card-01
  front: PIB
  back: Valeur des biens et services finals produits sur un territoire
- id: card-02
  front: Qui calcule le PIB français ?
  back: L’Insee
- id: card-03
  front: Valeur ajoutée
  back: Production − consommations intermédiaires
- id: card-04
  front: Consommation intermédiaire
  back: 'Bien ou service détruit ou transformé pour produire

    La farine du boulanger.'
- id: card-05
  front: Production de 900, consommations intermédiaires de 350
  back: Valeur ajoutée de 550
- id: card-06
  front: Les trois approches du PIB
  back: Production, revenus et demande
- id: card-07
  front: PIB par la demande
  back: C + I + G + X − M
- id: card-08
  front: 'C 60, I 20, G 22, X 30, M 32 : PIB'
  back: '100'
- id: card-09
  front: FBCF
  back: Formation brute de capital fixe, ou investissement
- id: card-10
  front: 'Logement neuf acheté par un ménage : consommation ou investissement ?'
  back: Un investissement
- id: card-11
  front: Une retraite versée entre-t-elle dans le PIB ?
  back: Non, c’est un transfert
- id: card-12
  front: Évaluation de la production non marchande
  back: À son coût de production
- id: card-13
  front: Que signifie « brut » dans PIB ?
  back: L’usure du capital n’est pas déduite
- id: card-14
  front: Revenu national brut
  back: PIB + revenus nets reçus de l’étranger
- id: card-15
  front: Flux
  back: 'Grandeur mesurée sur une période

    Le revenu, le PIB.'
- id: card-16
  front: Stock
  back: 'Grandeur mesurée à une date

    Le patrimoine, la dette.'
- id: card-17
  front: PIB nominal
  back: PIB aux prix de l’année en cours
- id: card-18
  front: PIB réel
  back: PIB corrigé de l’évolution des prix
- id: card-19
  front: Déflateur du PIB
  back: PIB nominal / PIB réel × 100
- id: card-20
  front: 'PIB nominal 330, déflateur 110 : PIB réel'
  back: '300'
- id: card-21
  front: Croissance économique
  back: Hausse durable du PIB en volume
- id: card-22
  front: 'PIB réel de 500 à 510 : croissance'
  back: 2 %
- id: card-23
  front: 'Deux années de croissance à 10 % : hausse totale'
  back: '21 %

    1,1 × 1,1 = 1,21'
- id: card-24
  front: Règle de 70
  back: Temps de doublement ≈ 70 / taux de croissance
- id: card-25
  front: Récession technique
  back: Deux trimestres consécutifs de baisse du PIB
- id: card-26
  front: Ralentissement
  back: Le PIB augmente, mais moins vite
- id: card-27
  front: Parité de pouvoir d’achat
  back: Conversion qui corrige les écarts de prix entre pays
- id: card-28
  front: Les trois dimensions de l’IDH
  back: Revenu, santé et éducation
- id: card-29
  front: Indice de Gini
  back: 'Mesure des inégalités, de 0 à 1

    Zéro correspond à l’égalité parfaite.'
- id: card-30
  front: Croissance extensive
  back: Croissance due à davantage de facteurs
- id: card-31
  front: Croissance intensive
  back: Croissance due aux gains de productivité
- id: card-32
  front: Productivité horaire
  back: Production / heures travaillées
- id: card-33
  front: Productivité globale des facteurs
  back: Efficacité de la combinaison du travail et du capital
- id: card-34
  front: Résidu de Solow
  back: Croissance que les facteurs n’expliquent pas
- id: card-35
  front: Intensité capitalistique
  back: Capital par travailleur
- id: card-36
  front: Rendements décroissants du capital
  back: Chaque machine en plus ajoute moins que la précédente
- id: card-37
  front: État stationnaire
  back: Situation où le capital par tête ne varie plus
- id: card-38
  front: Chez Solow, effet durable d’une épargne plus forte
  back: Un revenu plus élevé, pas une croissance plus rapide
- id: card-39
  front: Convergence conditionnelle
  back: Rattrapage entre pays aux caractéristiques semblables
- id: card-40
  front: Croissance endogène
  back: Croissance dont le progrès technique est expliqué par le modèle
- id: card-41
  front: Capital humain
  back: Connaissances et aptitudes des individus
- id: card-42
  front: Moteur de la croissance chez Romer
  back: La recherche et les idées
- id: card-43
  front: Moteur de la croissance chez Barro
  back: Les dépenses publiques productives
- id: card-44
  front: Destruction créatrice
  back: 'L’innovation remplace les activités anciennes

    La notion vient de Schumpeter.'
- id: card-45
  front: Innovation de procédé
  back: Nouvelle manière de produire
- id: card-46
  front: Institutions
  back: Règles qui encadrent les relations économiques
- id: card-47
  front: Croissance potentielle
  back: Croissance soutenable sans tensions sur les prix
- id: card-48
  front: Écart de production
  back: PIB effectif − PIB potentiel
- id: card-49
  front: Soutenabilité faible
  back: Le capital produit peut remplacer le capital naturel
- id: card-50
  front: Effet rebond
  back: Un gain d’efficacité est en partie annulé par plus d’usage
